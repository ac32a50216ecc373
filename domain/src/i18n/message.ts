import { z } from 'zod';

import type { EN_CATALOG } from './en/catalog';

type EnglishCatalog = typeof EN_CATALOG;
export type MessageCode = keyof EnglishCatalog;
export type Catalog = Record<MessageCode, string>;

/** Excludes the text of a plural or select branch, which also stands in braces. */
type Identifier<Text extends string> = Text extends
  Capitalize<Text> | `${string}${' ' | '}'}${string}`
  ? never
  : Text;
type LeadingName<Text> = Text extends `${infer Name}${',' | '}'}${string}`
  ? Identifier<Name>
  : never;
type Placeholders<Text> = Text extends `${string}{${infer Rest}`
  ? LeadingName<Rest> | Placeholders<Rest>
  : never;
type ParamNames<Code extends MessageCode> = Placeholders<EnglishCatalog[Code]>;

/** A value for each placeholder of the English message, or no argument if it has none. */
export type ParamsArgument<Code extends MessageCode> = [ParamNames<Code>] extends [never]
  ? []
  : [params: Record<ParamNames<Code>, MessageOrText | number>];

/** The code of a message without placeholders. */
export type PlainMessageCode = {
  [Code in MessageCode]: ParamsArgument<Code> extends [] ? Code : never;
}[MessageCode];

/** A sentence in no language yet, as it is stored and sent. */
export const messageSchema = z.object({
  /** An open string, because another release may have written it. */
  code: z.string(),
  /** Each is a text, a number or another message. */
  params: z.record(z.string(), z.unknown()).optional(),
  /** A more exact sentence that has no code. Readers of English see it instead. */
  english: z.string().optional(),
});
export type Message = z.infer<typeof messageSchema>;

/** A text is shown as it is: a firm's own words, or English that release 1.1.0 stored. */
export const messageOrTextSchema = z.union([messageSchema, z.string()]);
export type MessageOrText = z.infer<typeof messageOrTextSchema>;

export function createMessage<Code extends MessageCode>(
  code: Code,
  ...[params]: ParamsArgument<Code>
): Message {
  return params === undefined ? { code } : { code, params };
}
