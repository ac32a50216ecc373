export const SYNC_MESSAGES = {
  'sync.offline': 'Offline',
  'sync.never': 'Jeszcze nie zsynchronizowano',
  'sync.last': 'Synchronizacja: {time}',
  'sync.retry': 'Ponów',
  'sync.retrying': 'Łączenie…',
  'sync.notSent': 'Jeszcze nie wysłano.',
  'sync.failed': 'Brak synchronizacji.',
  'sync.notDownloaded': 'Jeszcze nie pobrano',
  'sync.waiting': 'Czeka na wysłanie',
  'sync.updateApp': 'Zaktualizuj aplikację.',
  'sync.updateRequiredHelp':
    'Do tego czasu nic nie zostanie wysłane ani odebrane. Twoje dane zostaną w telefonie.',
  'sync.unreadableRecords': 'Biuro wysłało coś, czego ta wersja nie może wyświetlić.',
  'sync.reportCount': '{count, plural, one {# protokół} few {# protokoły} other {# protokołów}}',
  'sync.changeCount': '{count, plural, one {# zmiana} few {# zmiany} other {# zmian}}',
  'sync.draftCount': '{count, plural, one {# szkic} few {# szkice} other {# szkiców}}',
};
