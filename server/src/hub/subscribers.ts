import type { HubSocket } from './hubSocket';
import type { HubSession } from './sessions';
import type { Audience } from '../changes/notifications';

export interface Subscriber {
  socket: HubSocket;
  /** As last read from the database. */
  session: HubSession;
}

function getGroupKey(companyId: string, audience: Audience): string {
  return `${companyId}/${audience.type === 'phone' ? audience.userId : audience.type}`;
}

function listGroupKeys({ companyId, client, userId }: HubSession): string[] {
  const audiences: Audience[] =
    client === 'console' ? [{ type: 'consoles' }] : [{ type: 'phones' }, { type: 'phone', userId }];
  return audiences.map((audience) => getGroupKey(companyId, audience));
}

/** The subscribers of this process, indexed so that an event costs only its own recipients. */
export class SubscriberRegistry {
  private readonly subscribers = new Set<Subscriber>();
  private readonly groups = new Map<string, Set<Subscriber>>();

  add(subscriber: Subscriber): void {
    this.subscribers.add(subscriber);
    for (const key of listGroupKeys(subscriber.session)) {
      const group = this.groups.get(key) ?? new Set();
      this.groups.set(key, group.add(subscriber));
    }
  }

  remove(subscriber: Subscriber): void {
    this.subscribers.delete(subscriber);
    for (const key of listGroupKeys(subscriber.session)) {
      const group = this.groups.get(key);
      group?.delete(subscriber);
      if (group?.size === 0) {
        this.groups.delete(key);
      }
    }
  }

  listAll(): Subscriber[] {
    return [...this.subscribers];
  }

  listByAudience(companyId: string, audience: Audience): Subscriber[] {
    return [...(this.groups.get(getGroupKey(companyId, audience)) ?? [])];
  }

  listByCompany(companyId: string): Subscriber[] {
    return [
      ...this.listByAudience(companyId, { type: 'consoles' }),
      ...this.listByAudience(companyId, { type: 'phones' }),
    ];
  }
}
