export const DOCUMENT_MESSAGES = {
  'document.reportName': 'Rapportino di intervento n. {number}',
  'document.visit': 'Visita',
  'document.author': 'Eseguito da',
  'document.pageNumber': 'Pagina {page} di {count}',
  'document.signedAt': 'Firmato in data {date} alle {time}',
  'document.missingPhotos': 'Foto non ancora ricevute: {count} su {total}',
  'document.lostPhotos': 'Foto che non è stato possibile inviare: {count} su {total}',
  'document.voided':
    'Annullato. {name} ha ritirato questo rapportino in data {date}. Motivo: {reason}',
  'document.correctedAfterSigning':
    'Questo rapportino è stato corretto dopo la firma. Le modifiche sono elencate in fondo.',
  'document.corrected': 'Questo rapportino è stato corretto. Le modifiche sono elencate in fondo.',
  'document.changesAfterSigning': 'Modifiche dopo la firma',
  'document.changesAfterSubmission': 'Modifiche dopo l’invio',
  'document.correction': '{time}, a cura di {name}. Motivo: {reason}',
  'document.mailSubject': 'Rapportino di intervento n. {number} di {company}',
  'document.mailBody':
    'In allegato il rapportino di intervento n. {number} ({title}) in formato PDF.',
  'document.correctedMailSubject': 'Rapportino di intervento rettificato n. {number} di {company}',
  'document.correctedMailBody':
    'In allegato il rapportino di intervento rettificato n. {number} ({title}) in formato PDF.',
  'document.originalNumber': 'Numero precedente',
};
