export const SYNC_MESSAGES = {
  'sync.offline': 'Offline',
  'sync.never': 'Non ancora sincronizzato',
  'sync.last': 'Aggiornato: {time}',
  'sync.retry': 'Riprova',
  'sync.retrying': 'In corso…',
  'sync.notSent': 'Non ancora inviato.',
  'sync.failed': 'Non sincronizzato.',
  'sync.notDownloaded': 'Non ancora scaricato',
  'sync.waiting': 'In attesa di invio',
  'sync.updateApp': 'Aggiorna l’app.',
  'sync.updateRequiredHelp':
    'Fino ad allora non si invia né si riceve nulla. Il tuo lavoro resta sul telefono.',
  'sync.unreadableRecords': 'L’ufficio ha inviato qualcosa che questa versione non può mostrare.',
  'sync.reportCount': '{count, plural, one {# rapportino} other {# rapportini}}',
  'sync.changeCount': '{count, plural, one {# modifica} other {# modifiche}}',
  'sync.draftCount': '{count, plural, one {# bozza} other {# bozze}}',
};
