import { v7 } from 'uuid';

/** Unlike `crypto.randomUUID`, this also works on a console served over plain HTTP. */
export function generateId(): string {
  return v7();
}
