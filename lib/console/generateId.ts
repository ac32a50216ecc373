import { uuidv7 } from 'uuidv7';

/** Unlike `crypto.randomUUID`, this also works on a console served over plain HTTP. */
export function generateId(): string {
  return uuidv7();
}
