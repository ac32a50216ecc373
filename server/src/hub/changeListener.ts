import pg from 'pg';

import { CHANGE_CHANNEL, type ChangeNotification } from '../changes/notifications';
import type { Dependencies } from '../context';

/** Identifies the connection in `pg_stat_activity`. */
export const LISTENER_APPLICATION_NAME = 'crewdocket_listener';

const HEARTBEAT_INTERVAL_MS = 5000;
const RESPONSE_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = 500;

interface ChangeHandlers {
  onNotification: (notification: ChangeNotification) => void;
  /** The notifications sent while the connection was down are lost. */
  onReconnect: () => void;
}

/** Keeps one connection listening on `CHANGE_CHANNEL`, reconnecting until it is stopped. */
export class ChangeListener {
  private client: pg.Client | undefined;
  private heartbeat: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isInterrupted = false;

  constructor(
    private readonly dependencies: Pick<Dependencies, 'config' | 'logger'>,
    private readonly handlers: ChangeHandlers,
  ) {}

  /** Resolves after one connection attempt. A failed attempt is retried in the background. */
  async start(): Promise<void> {
    const client = this.createClient();
    this.client = client;
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      this.handleConnect(client);
    } catch (error) {
      this.handleFailure(client, error);
    }
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearInterval(this.heartbeat);
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private createClient(): pg.Client {
    const client = new pg.Client({
      connectionString: this.dependencies.config.DATABASE_URL,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', ({ payload = '' }) => this.handleNotification(payload));
    return client;
  }

  private handleConnect(client: pg.Client): void {
    if (client !== this.client) {
      return;
    }
    // A connection that a firewall dropped raises no error until something is sent on it.
    this.heartbeat = setInterval(() => {
      client.query('select 1').catch((error: unknown) => this.handleFailure(client, error));
    }, HEARTBEAT_INTERVAL_MS);

    if (this.isInterrupted) {
      this.isInterrupted = false;
      this.dependencies.logger.info('LISTEN connection restored');
      this.handlers.onReconnect();
    }
  }

  private handleNotification(payload: string): void {
    try {
      this.handlers.onNotification(JSON.parse(payload) as ChangeNotification);
    } catch (error) {
      // Any database user can NOTIFY the channel, and an exception here would end the process.
      this.dependencies.logger.warn({ err: error }, 'invalid change notification');
    }
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (client !== this.client) {
      return;
    }
    if (!this.isInterrupted) {
      this.isInterrupted = true;
      this.dependencies.logger.warn({ err: error }, 'LISTEN connection lost');
    }
    void this.stop();
    this.reconnectTimer = setTimeout(() => void this.start(), RECONNECT_DELAY_MS);
  }
}
