import type { PlainMessageCode } from '@crewdocket/domain/i18n/message';
import type { Priority } from '@crewdocket/domain/schemas/activity';

import type { Tone } from './theme';

interface StatusDisplay {
  labelCode: PlainMessageCode;
  tone: Tone;
}

/** How every status of work, devices and reports is displayed. */
export const STATUS_DISPLAY = {
  planned: { labelCode: 'status.planned', tone: 'warning' },
  in_progress: { labelCode: 'status.inProgress', tone: 'info' },
  done: { labelCode: 'status.done', tone: 'success' },
  cancelled: { labelCode: 'status.cancelled', tone: 'neutral' },
  open: { labelCode: 'status.open', tone: 'neutral' },
  overdue: { labelCode: 'status.overdue', tone: 'danger' },

  pending: { labelCode: 'status.pending', tone: 'warning' },
  active: { labelCode: 'status.active', tone: 'success' },
  suspended: { labelCode: 'status.suspended', tone: 'danger' },
  removed: { labelCode: 'status.removed', tone: 'neutral' },
  expired: { labelCode: 'status.expired', tone: 'danger' },

  draft: { labelCode: 'status.draft', tone: 'neutral' },
  queued: { labelCode: 'status.queued', tone: 'warning' },
  sending: { labelCode: 'status.sending', tone: 'info' },
  needs_attention: { labelCode: 'status.needsAttention', tone: 'danger' },
  submitted: { labelCode: 'status.submitted', tone: 'success' },
} satisfies Record<string, StatusDisplay>;

export const PRIORITY_DISPLAY: Record<Priority, StatusDisplay> = {
  low: { labelCode: 'status.lowPriority', tone: 'neutral' },
  normal: { labelCode: 'status.normalPriority', tone: 'info' },
  high: { labelCode: 'status.highPriority', tone: 'danger' },
};
