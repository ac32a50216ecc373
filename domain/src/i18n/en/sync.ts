export const SYNC_MESSAGES = {
  'sync.offline': 'Offline',
  'sync.never': 'Not synced yet',
  'sync.last': 'Last synced {time}',
  'sync.retry': 'Retry',
  'sync.retrying': 'Trying…',
  'sync.notSent': 'Not sent yet.',
  'sync.failed': 'Not synced.',
  'sync.notDownloaded': 'Not downloaded yet',
  'sync.waiting': 'Waiting to send',
  'sync.updateApp': 'Update the app.',
  'sync.updateRequiredHelp':
    'Until then nothing is sent or received. Your work stays on this phone.',
  'sync.unreadableRecords': 'The office sent something that this version cannot show.',
  'sync.reportCount': '{count, plural, one {# report} other {# reports}}',
  'sync.changeCount': '{count, plural, one {# change} other {# changes}}',
  'sync.draftCount': '{count, plural, one {# draft} other {# drafts}}',
} as const;
