export const NOTICE_MESSAGES = {
  'notice.dismiss': 'Chiudi',
  'notice.itemGone': '«{title}» è stato eliminato o non è più assegnato a te.',
  'notice.startUndone': 'L’avvio di «{title}» è stato annullato. {reason}',
  'notice.stopUndone': 'L’arresto del timer di «{title}» è stato annullato. {reason}',
  'notice.doneUndone': 'La conclusione di «{title}» è stata annullata. {reason}',
  'notice.editUndone': 'La tua modifica a «{title}» è stata annullata. {reason}',
  'notice.withdrawalUndone': 'Non è stato possibile ritirare «{title}». {reason}',
  'notice.returnVisitUndone':
    'La richiesta di un’altra visita per «{title}» è stata annullata. {reason}',
  'notice.noAccessUndone': '«Nessun accesso» non è stato registrato per «{title}». {reason}',
  'notice.withEnteredText': '{notice} Avevi scritto: {text}',
  'notice.withHoursKept': '{notice} Le tue ore restano registrate.',
  'notice.timeNotSaved': 'Le ore di «{subject}» non sono state salvate. {reason}',
  'notice.draftRemoved': 'L’ufficio ha eliminato «{title}», quindi la tua bozza è stata rimossa.',
  'notice.reportDiffers':
    'L’ufficio ha già un’altra versione del tuo rapportino per «{title}». Trovi le tue risposte come nuova bozza in «I miei rapportini».',
  'notice.photoMissing': 'Una foto non è più sul telefono.',
};
