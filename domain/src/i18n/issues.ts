// A zod issue carries only a string, so a schema's English text stands for its message.
import { createMessage, type Message, type MessageCode, type ParamsArgument } from './message';
import { ENGLISH } from './translator';

const messagesByIssueText = new Map<string, Message>();

/** The `error` for a schema that a phone's user can fail. Call it where the schema is declared. */
export function defineIssueText<Code extends MessageCode>(
  code: Code,
  ...params: ParamsArgument<Code>
): string {
  const text = ENGLISH.formatMessage(code, ...params);
  messagesByIssueText.set(text, createMessage(code, ...params));
  return text;
}

export function findIssueMessage(issueText: string): Message | undefined {
  return messagesByIssueText.get(issueText);
}
