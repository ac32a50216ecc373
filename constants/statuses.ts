import type { Priority } from '@crewdocket/domain/schemas/activity';

import type { Tone } from './theme';

interface StatusDisplay {
  label: string;
  tone: Tone;
}

/** How every status of work, devices and reports is displayed. */
export const STATUS_DISPLAY = {
  planned: { label: 'Planned', tone: 'warning' },
  in_progress: { label: 'In progress', tone: 'info' },
  done: { label: 'Done', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  open: { label: 'Open', tone: 'neutral' },
  overdue: { label: 'Overdue', tone: 'danger' },

  pending: { label: 'Pending', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  suspended: { label: 'Suspended', tone: 'danger' },
  removed: { label: 'Removed', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'danger' },

  draft: { label: 'Draft', tone: 'neutral' },
  queued: { label: 'Queued', tone: 'warning' },
  sending: { label: 'Sending', tone: 'info' },
  needs_attention: { label: 'Needs attention', tone: 'danger' },
  submitted: { label: 'Submitted', tone: 'success' },
} satisfies Record<string, StatusDisplay>;

export const PRIORITY_DISPLAY: Record<Priority, StatusDisplay> = {
  low: { label: 'Low', tone: 'neutral' },
  normal: { label: 'Normal', tone: 'info' },
  high: { label: 'High', tone: 'danger' },
};
