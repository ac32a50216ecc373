import { RESYNC_EVENT } from '@crewdocket/domain/api/hub';
import type { RecordType } from '@crewdocket/domain/schemas/change';
import { chunk, keyBy } from 'es-toolkit';

import type { HubSocket } from './hubSocket';
import { encodeInvocation } from './protocol';
import { findActiveSessions, hasHubAccess, type HubSession } from './sessions';
import { SubscriberRegistry, type Subscriber } from './subscribers';
import type { SessionClaims } from '../auth/accessTokens';
import type { ChangeNotification } from '../changes/notifications';
import type { Dependencies } from '../context';

const VERIFY_BATCH_SIZE = 250;
/** Every client refetches on `resync`, so the messages are spread over time. */
const RESYNC_SPACING_MS = 2;
const ACCESS_ENDED = 'The session, device or licence has ended';

/** The record types whose changes can end a session, with the session's reference to each. */
const SESSION_KEY_BY_RECORD_TYPE: Partial<Record<RecordType, keyof HubSession>> = {
  company: 'companyId',
  device: 'deviceId',
  user: 'userId',
};

/** Delivers change notifications to the sockets of this process, for as long as they have access. */
export class Hub {
  private readonly registry = new SubscriberRegistry();
  private accessChangeCount = 0;

  constructor(private readonly dependencies: Dependencies) {}

  addSocket(socket: HubSocket, claims: SessionClaims): void {
    socket.onHandshake(() => {
      this.subscribe(socket, claims).catch((error: unknown) => {
        this.dependencies.logger.warn({ err: error }, 'hub handshake failed');
        socket.rejectHandshake('The server is unavailable');
      });
    });
  }

  publish(notification: ChangeNotification): void {
    const { companyId, audience, event, payload } = notification;
    const message = encodeInvocation(event, payload);
    const now = this.dependencies.getCurrentTime();
    for (const { socket, session } of this.registry.listByAudience(companyId, audience)) {
      if (hasHubAccess(session, now)) {
        socket.send(message);
      } else {
        socket.close(ACCESS_ENDED);
      }
    }
    // Every change has exactly one notification for the consoles.
    if (audience.type === 'consoles') {
      this.verifyAffectedSubscribers(notification);
    }
  }

  /** Call after notifications were lost. Some of them may have been revocations. */
  resyncAllSubscribers(): void {
    void this.verifyAllSubscribers();
    const message = encodeInvocation(RESYNC_EVENT);
    for (const [index, { socket }] of this.registry.listAll().entries()) {
      setTimeout(() => socket.send(message), index * RESYNC_SPACING_MS).unref();
    }
  }

  verifyAllSubscribers(): Promise<void> {
    return this.verifySubscribers(this.registry.listAll());
  }

  private async subscribe(socket: HubSocket, claims: SessionClaims): Promise<void> {
    const { database, getCurrentTime } = this.dependencies;
    const initialChangeCount = this.accessChangeCount;
    const [session] = await findActiveSessions(database, [claims], getCurrentTime());
    if (!socket.isOpen || session === undefined || !hasHubAccess(session, getCurrentTime())) {
      socket.rejectHandshake(ACCESS_ENDED);
      return;
    }
    const subscriber = { socket, session };
    this.registry.add(subscriber);
    socket.onClose(() => this.registry.remove(subscriber));
    socket.acceptHandshake();

    // A revocation that arrived during the query did not find this subscriber in the registry.
    if (this.accessChangeCount !== initialChangeCount) {
      await this.verifySubscribers([subscriber]);
    }
  }

  private verifyAffectedSubscribers({ companyId, payload }: ChangeNotification): void {
    const sessionKey = SESSION_KEY_BY_RECORD_TYPE[payload.recordType];
    if (sessionKey === undefined) {
      return;
    }
    this.accessChangeCount += 1;
    const affected = this.registry
      .listByCompany(companyId)
      .filter(({ session }) => payload.id === null || payload.id === session[sessionKey]);
    void this.verifySubscribers(affected);
  }

  /** Never rejects: after a database error, the next periodic verification repeats the check. */
  private async verifySubscribers(subscribers: Subscriber[]): Promise<void> {
    try {
      for (const batch of chunk(subscribers, VERIFY_BATCH_SIZE)) {
        await this.verifyBatch(batch);
      }
    } catch (error) {
      this.dependencies.logger.warn({ err: error }, 'hub session verification failed');
    }
  }

  private async verifyBatch(subscribers: Subscriber[]): Promise<void> {
    const { database, getCurrentTime } = this.dependencies;
    const now = getCurrentTime();
    const keys = subscribers.map(({ session }) => session);
    const activeSessions = await findActiveSessions(database, keys, now);
    const sessionsById = keyBy(activeSessions, ({ sessionId }) => sessionId);
    for (const subscriber of subscribers) {
      const session = sessionsById[subscriber.session.sessionId];
      if (session !== undefined && hasHubAccess(session, now)) {
        subscriber.session = session;
      } else {
        subscriber.socket.close(ACCESS_ENDED);
      }
    }
  }
}
