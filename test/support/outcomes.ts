import { countBy } from 'es-toolkit';

/** Resolves with 'ok' or with the error code of `request`. */
export function getOutcome(request) {
  return request.then(
    () => 'ok',
    (error) => error.code ?? error.message,
  );
}

/** For example `{ ok: 1, conflict: 4 }`. */
export async function countOutcomes(requests) {
  return countBy(await Promise.all(requests.map(getOutcome)), (outcome) => outcome);
}
