import type { WebSocket } from '@fastify/websocket';

import {
  encodeClose,
  encodeHandshakeResponse,
  isSupportedHandshake,
  PING_MESSAGE,
} from './protocol';

/** The official client disconnects after 30 seconds without a message. */
const HEARTBEAT_INTERVAL_MS = 15_000;
const MAX_BUFFERED_BYTES = 256_000;

/** One WebSocket speaking SignalR: the handshake, keep-alive and backpressure. */
export class HubSocket {
  // False until the handshake, so that the first heartbeat drops a client that sends none.
  private isResponsive = false;

  constructor(private readonly socket: WebSocket) {
    const heartbeat = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    this.onClose(() => clearInterval(heartbeat));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** `listener` must call `acceptHandshake` or `rejectHandshake`. Later messages are ignored. */
  onHandshake(listener: () => void): void {
    this.socket.once('message', (frame: Buffer) => {
      if (!isSupportedHandshake(frame.toString())) {
        this.rejectHandshake('Only the json protocol is supported');
        return;
      }
      this.isResponsive = true;
      this.socket.on('pong', () => {
        this.isResponsive = true;
      });
      listener();
    });
  }

  onClose(listener: () => void): void {
    this.socket.once('close', listener);
  }

  acceptHandshake(): void {
    this.send(encodeHandshakeResponse());
  }

  rejectHandshake(reason: string): void {
    this.send(encodeHandshakeResponse(reason));
    this.socket.close();
  }

  send(message: string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else if (this.isOpen) {
      this.socket.send(message);
    }
  }

  close(reason: string): void {
    this.send(encodeClose(reason));
    this.socket.close();
  }

  private sendHeartbeat(): void {
    if (!this.isResponsive) {
      this.socket.terminate();
      return;
    }
    this.isResponsive = false;
    // SignalR's ping has no reply. Only a WebSocket pong proves that the client still reads.
    this.socket.ping();
    this.send(PING_MESSAGE);
  }
}
