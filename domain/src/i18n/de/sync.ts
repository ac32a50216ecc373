export const SYNC_MESSAGES = {
  'sync.offline': 'Offline',
  'sync.never': 'Noch nicht synchronisiert',
  'sync.last': 'Stand: {time}',
  'sync.retry': 'Nochmal',
  'sync.retrying': 'Läuft …',
  'sync.notSent': 'Noch nicht gesendet.',
  'sync.failed': 'Nicht synchronisiert.',
  'sync.notDownloaded': 'Noch nicht geladen',
  'sync.waiting': 'Noch nicht gesendet',
  'sync.updateApp': 'Aktualisiere die App.',
  'sync.updateRequiredHelp':
    'Bis dahin wird nichts gesendet oder empfangen. Deine Arbeit bleibt auf dem Handy.',
  'sync.unreadableRecords': 'Das Büro hat etwas gesendet, das diese Version nicht anzeigen kann.',
  'sync.reportCount': '{count, plural, one {# Bericht} other {# Berichte}}',
  'sync.changeCount': '{count, plural, one {# Änderung} other {# Änderungen}}',
  'sync.draftCount': '{count, plural, one {# Entwurf} other {# Entwürfe}}',
};
