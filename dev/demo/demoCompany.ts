import type { ApiClient } from './apiClient';
import type { Roster } from './roster';
import type { DemoClients } from './seedClients';
import type { Timeline } from './timeline';

export interface DemoTeam {
  manager: ApiClient;
  employees: Record<'luca' | 'sara' | 'omar' | 'ivy' | 'tom', ApiClient>;
  leaver: ApiClient;
}

/** What each part of the seed works with. */
export interface DemoCompany extends DemoTeam {
  clients: DemoClients;
  timeline: Timeline;
  roster: Roster;
}
