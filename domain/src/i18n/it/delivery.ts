export const DELIVERY_MESSAGES = {
  'delivery.myReports': 'I miei rapportini',
  'delivery.drafts': '{count, plural, one {Bozza} other {Bozze}}',
  'delivery.toSend': 'Da inviare',
  'delivery.sentThisWeek': 'Inviati in settimana',
  'delivery.receivedSection': 'Ricevuti dall’ufficio',
  'delivery.yesterday': 'ieri',
  'delivery.showOlder': 'Mostra i rapportini precedenti',
  'delivery.emptyTitle': 'Ancora nessun rapportino',
  'delivery.emptyHelp': 'Apri un intervento in agenda e tocca «Rapportino».',
  'delivery.unreadableReports':
    'Impossibile aprire {count, plural, one {# rapportino} other {# rapportini}} sul telefono. Non è stato eliminato nulla. Riavvia o aggiorna l’app.',
  'delivery.queued': 'In coda.',
  'delivery.waitingOffline':
    'Il rapportino è al sicuro sul telefono e partirà appena c’è connessione.',
  'delivery.waitingOnError':
    'Il rapportino è al sicuro sul telefono e partirà una volta risolto il problema qui sopra.',
  'delivery.waitingOnAppointment':
    'Il rapportino è al sicuro sul telefono. L’intervento non è stato accettato: aprilo e invialo di nuovo.',
  'delivery.keepOpenForReport': 'Tieni aperta l’app finché il rapportino non arriva in ufficio.',
  'delivery.keepOpenForPhotos': 'Tieni aperta l’app finché le foto non sono inviate.',
  'delivery.backgroundUpload':
    'L’invio delle foto continua anche se metti via il telefono. Non chiudere l’app.',
  'delivery.received': 'Ricevuto dall’ufficio.',
  'delivery.receipt': 'N. {number}, {time}',
  'delivery.photosSent': 'Foto inviate',
  'delivery.photoProgress': 'Foto inviate: {sentCount} su {count}',
  'delivery.photosFailed': 'Non tutte le foto sono state inviate.',
  'delivery.abandonPhotos': 'Escludile',
  'delivery.abandonTitle': 'Rinunciare a inviare queste foto?',
  'delivery.abandonHelp': 'L’ufficio tiene il rapportino e vede che queste foto non arriveranno.',
  'delivery.confirmAbandon': 'Non inviarle',
  'delivery.voided': 'L’ufficio ha annullato questo rapportino.',
  'delivery.corrected': 'L’ufficio ha corretto questo rapportino. Le modifiche sono nel PDF.',
};
