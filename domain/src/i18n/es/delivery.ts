export const DELIVERY_MESSAGES = {
  'delivery.myReports': 'Partes',
  'delivery.drafts': '{count, plural, one {Borrador} other {Borradores}}',
  'delivery.toSend': 'Por enviar',
  'delivery.sentThisWeek': 'Enviados esta semana',
  'delivery.receivedSection': 'Recibidos en la oficina',
  'delivery.yesterday': 'ayer',
  'delivery.showOlder': 'Ver partes anteriores',
  'delivery.emptyTitle': 'Aún no hay partes',
  'delivery.emptyHelp': 'Abre un servicio en la agenda y toca «Hacer parte».',
  'delivery.unreadableReports':
    '{count, plural, one {No se ha podido abrir # parte} other {No se han podido abrir # partes}} del teléfono. No se ha borrado nada. Reinicia o actualiza la app.',
  'delivery.queued': 'En cola.',
  'delivery.waitingOffline':
    'El parte está a salvo en el teléfono y se enviará en cuanto haya conexión.',
  'delivery.waitingOnError':
    'El parte está a salvo en el teléfono y se enviará cuando se resuelva el problema de arriba.',
  'delivery.waitingOnAppointment':
    'El parte está a salvo en el teléfono. El servicio no se ha aceptado: ábrelo y reenvíalo.',
  'delivery.keepOpenForReport': 'Deja la app abierta hasta que la oficina reciba el parte.',
  'delivery.keepOpenForPhotos': 'Deja la app abierta hasta que se envíen las fotos.',
  'delivery.backgroundUpload':
    'Las fotos se siguen enviando aunque guardes el teléfono. No cierres la app.',
  'delivery.received': 'Recibido en la oficina.',
  'delivery.receipt': 'N.º {number}, {time}',
  'delivery.photosSent': 'Fotos enviadas',
  'delivery.photoProgress': 'Fotos enviadas: {sentCount} de {count}',
  'delivery.photosFailed': 'No se han enviado todas las fotos.',
  'delivery.abandonPhotos': 'Omitirlas',
  'delivery.abandonTitle': '¿Dejar de enviar estas fotos?',
  'delivery.abandonHelp': 'La oficina conserva el parte y verá que estas fotos no llegarán.',
  'delivery.confirmAbandon': 'Dejar de enviar',
  'delivery.voided': 'La oficina ha anulado este parte.',
  'delivery.corrected': 'La oficina ha corregido este parte. Los cambios están en el PDF.',
};
