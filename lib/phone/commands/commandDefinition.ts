import type { CollectionItems, CollectionName } from '@crewdocket/domain/collections';
import type { ApiError } from '@crewdocket/domain/errors';
import type { Message } from '@crewdocket/domain/i18n/message';
import type { z } from 'zod';

import type { Api } from '@/lib/sessionApi';

/** A command's payload, with who gave it and when. `changeId` is its idempotency key. */
export type Invocation<Payload> = Payload & {
  changeId: string;
  userId: string;
  performedAt: string;
  isTimeDoubtful: boolean | undefined;
  wasLost: boolean | undefined;
};

/** What a refusal means for the entry, and for the later entries that share an ordering key. */
export type RefusalOutcome<Replacement = never> =
  /** The local effect is undone, and the later entries are sent. */
  | { type: 'undo'; notice: Notice }
  /** The local effect stays until the next download, and the later entries are sent. */
  | { type: 'ignore' }
  /** The entry and the later entries stay, with their local effects, until the user releases it. */
  | { type: 'hold' }
  /** `command` takes the entry's id, time and position, so the later entries wait for it. */
  | { type: 'replace'; notice: Notice; command: Replacement };

interface Notice {
  id: string;
  message: Message;
}

/** `Replacement` is inferred from `resolveRefusal`, and commands.ts checks that it is a command. */
export interface CommandDefinition<Payload, Replacement> {
  /** The stored payload. Every later release must still parse it. */
  schema: z.ZodType<Payload>;
  /**
   * True for a read receipt, which the user neither waits for nor is warned about. Any other command
   * is kept once it is sent, and sent again if the server has no record of its `changeId`.
   */
  isReceipt: boolean;
  /** The entry is sent only after every earlier entry that shares one of these keys. */
  getOrderingKeys: (payload: Payload) => string[];
  sendRequest: (api: Api, invocation: Invocation<Payload>) => Promise<unknown>;
  /** The predicted result, by collection. Each must be idempotent and keep unchanged records. */
  localEffects: {
    [Name in CollectionName]?: (
      records: CollectionItems[Name][],
      invocation: Invocation<Payload>,
    ) => CollectionItems[Name][];
  };
  resolveRefusal: (
    refusal: ApiError,
    invocation: Invocation<Payload>,
  ) => RefusalOutcome<Replacement>;
}

export function defineCommand<Payload, Replacement = never>(
  definition: { schema: z.ZodType<Payload> } & CommandDefinition<NoInfer<Payload>, Replacement>,
): CommandDefinition<Payload, Replacement> {
  return definition;
}
