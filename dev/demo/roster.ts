import type { ApiClient } from './apiClient';
import type { Timeline } from './timeline';

export interface Slot {
  startsAt: string;
  endsAt: string;
  assigneeIds: string[];
}

export type HourRange = readonly [startHour: number, endHour: number];

/** The time that the special cases take, which the regular appointments leave free. */
export class Roster {
  private readonly reservedSlots: Slot[] = [];

  constructor(private readonly timeline: Timeline) {}

  buildSlot(crew: ApiClient[], dayOffset: number, [startHour, endHour]: HourRange): Slot {
    return {
      startsAt: this.timeline.getInstant(dayOffset, startHour).toISOString(),
      endsAt: this.timeline.getInstant(dayOffset, endHour).toISOString(),
      assigneeIds: crew.map(({ user }) => user.id),
    };
  }

  reserveSlot(employee: ApiClient, dayOffset: number, hours: HourRange): Slot {
    const slot = this.buildSlot([employee], dayOffset, hours);
    this.reservedSlots.push(slot);
    return slot;
  }

  /** A slot that only touches a reserved one is not free, because it leaves no time to travel. */
  isSlotFree({ startsAt, endsAt, assigneeIds }: Slot): boolean {
    return this.reservedSlots
      .filter((reserved) => reserved.assigneeIds.some((id) => assigneeIds.includes(id)))
      .every((reserved) => reserved.endsAt < startsAt || endsAt < reserved.startsAt);
  }
}
