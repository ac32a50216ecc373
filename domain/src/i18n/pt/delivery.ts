export const DELIVERY_MESSAGES = {
  'delivery.myReports': 'Relatórios',
  'delivery.drafts': '{count, plural, one {Rascunho} other {Rascunhos}}',
  'delivery.toSend': 'Por enviar',
  'delivery.sentThisWeek': 'Enviados esta semana',
  'delivery.receivedSection': 'Recebidos pelo escritório',
  'delivery.yesterday': 'ontem',
  'delivery.showOlder': 'Ver relatórios mais antigos',
  'delivery.emptyTitle': 'Ainda sem relatórios',
  'delivery.emptyHelp': 'Abra um serviço na agenda e toque em «Relatório».',
  'delivery.unreadableReports':
    'Não foi possível abrir {count, plural, one {# relatório} other {# relatórios}} no telemóvel. Nada foi eliminado. Reinicie ou atualize a app.',
  'delivery.queued': 'Em espera.',
  'delivery.waitingOffline':
    'O relatório está seguro no telemóvel e é enviado assim que houver rede.',
  'delivery.waitingOnError':
    'O relatório está seguro no telemóvel e é enviado quando o problema acima for resolvido.',
  'delivery.waitingOnAppointment':
    'O relatório está seguro no telemóvel. O serviço não foi aceite: abra-o e reenvie-o.',
  'delivery.keepOpenForReport': 'Mantenha a app aberta até o escritório receber o relatório.',
  'delivery.keepOpenForPhotos': 'Mantenha a app aberta até as fotos serem enviadas.',
  'delivery.backgroundUpload':
    'O envio das fotos continua se guardar o telemóvel. Não feche a app.',
  'delivery.received': 'Recebido pelo escritório.',
  'delivery.receipt': 'N.º {number}, {time}',
  'delivery.photosSent': 'Fotos enviadas',
  'delivery.photoProgress': 'Fotos enviadas: {sentCount} de {count}',
  'delivery.photosFailed': 'Nem todas as fotos foram enviadas.',
  'delivery.abandonPhotos': 'Não as enviar',
  'delivery.abandonTitle': 'Deixar de enviar estas fotos?',
  'delivery.abandonHelp': 'O escritório fica com o relatório e vê que estas fotos não vão chegar.',
  'delivery.confirmAbandon': 'Não enviar',
  'delivery.voided': 'O escritório anulou este relatório.',
  'delivery.corrected': 'O escritório corrigiu este relatório. As alterações estão no PDF.',
};
