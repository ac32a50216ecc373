export const SYNC_MESSAGES = {
  'sync.offline': 'Sin red',
  'sync.never': 'Aún sin sincronizar',
  'sync.last': 'Sincronizado: {time}',
  'sync.retry': 'Reintentar',
  'sync.retrying': 'Probando…',
  'sync.notSent': 'Aún sin enviar.',
  'sync.failed': 'Sin sincronizar.',
  'sync.notDownloaded': 'Aún sin descargar',
  'sync.waiting': 'Pendiente de envío',
  'sync.updateApp': 'Actualiza la app.',
  'sync.updateRequiredHelp':
    'Hasta entonces no se envía ni se recibe nada. Tu trabajo sigue en el teléfono.',
  'sync.unreadableRecords': 'La oficina ha enviado algo que esta versión no puede mostrar.',
  'sync.reportCount': '{count, plural, one {# parte} other {# partes}}',
  'sync.changeCount': '{count, plural, one {# cambio} other {# cambios}}',
  'sync.draftCount': '{count, plural, one {# borrador} other {# borradores}}',
};
