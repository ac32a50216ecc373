export const SYNC_MESSAGES = {
  'sync.offline': 'Sem rede',
  'sync.never': 'Ainda não sincronizado',
  'sync.last': 'Sincronizado: {time}',
  'sync.retry': 'Repetir',
  'sync.retrying': 'A tentar…',
  'sync.notSent': 'Ainda não enviado.',
  'sync.failed': 'Não sincronizado.',
  'sync.notDownloaded': 'Ainda não transferido',
  'sync.waiting': 'A aguardar envio',
  'sync.updateApp': 'Atualize a app.',
  'sync.updateRequiredHelp':
    'Até lá, nada é enviado nem recebido. O seu trabalho fica no telemóvel.',
  'sync.unreadableRecords': 'O escritório enviou algo que esta versão não consegue mostrar.',
  'sync.reportCount': '{count, plural, one {# relatório} other {# relatórios}}',
  'sync.changeCount': '{count, plural, one {# alteração} other {# alterações}}',
  'sync.draftCount': '{count, plural, one {# rascunho} other {# rascunhos}}',
};
