// The server-to-client subset of SignalR's JSON hub protocol.
import { z } from 'zod';

const RECORD_SEPARATOR = '\u001e';
const MESSAGE_TYPES = { invocation: 1, ping: 6, close: 7 };

const handshakeSchema = z.object({ protocol: z.literal('json'), version: z.literal([1, 2]) });

function encodeMessage(message: object): string {
  return JSON.stringify(message) + RECORD_SEPARATOR;
}

export const PING_MESSAGE = encodeMessage({ type: MESSAGE_TYPES.ping });

export function encodeHandshakeResponse(error?: string): string {
  return encodeMessage({ error });
}

export function encodeInvocation(target: string, ...values: unknown[]): string {
  return encodeMessage({ type: MESSAGE_TYPES.invocation, target, arguments: values });
}

export function encodeClose(error: string): string {
  return encodeMessage({ type: MESSAGE_TYPES.close, error, allowReconnect: true });
}

export function isSupportedHandshake(frame: string): boolean {
  const [firstMessage = ''] = frame.split(RECORD_SEPARATOR);
  try {
    return handshakeSchema.safeParse(JSON.parse(firstMessage)).success;
  } catch {
    return false;
  }
}
