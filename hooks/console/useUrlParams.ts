import { pickBy } from 'es-toolkit/object/pickBy';
import { useLocalSearchParams, useRouter, useSegments, type Href } from 'expo-router';

type Params<Name extends string> = Partial<Record<Name, string>>;

/** Page state that lives in the URL. Setting a parameter to undefined or '' removes it. */
export function useUrlParams<Name extends string>() {
  const router = useRouter();
  const segments = useSegments();
  // A hand-edited URL can repeat a parameter, which the router reports as an array.
  const params = pickBy(
    useLocalSearchParams(),
    (value) => typeof value === 'string',
  ) as Params<Name>;

  function buildHref(update: Params<Name>): Href {
    return {
      pathname: `/${segments.join('/')}`,
      params: pickBy({ ...params, ...update }, Boolean),
    } as Href;
  }

  return {
    params,
    /** Adds a history entry, so that Back undoes the update. */
    pushParams: (update: Params<Name>) => router.push(buildHref(update)),
    /** For updates that are too frequent for the history, such as search text. */
    replaceParams: (update: Params<Name>) => router.replace(buildHref(update)),
  };
}
