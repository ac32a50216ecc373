export const DOCUMENT_MESSAGES = {
  'document.reportName': 'Rapporto di lavoro n. {number}',
  'document.visit': 'Visita',
  'document.author': 'Eseguito da',
  'document.pageNumber': 'Pagina {page} di {count}',
  'document.signedAt': 'Firmato in data {date} alle {time}',
  'document.missingPhotos': 'Foto non ancora ricevute: {count} su {total}',
  'document.lostPhotos': 'Foto che non è stato possibile inviare: {count} su {total}',
  'document.voided':
    'Annullato. {name} ha ritirato questo rapporto in data {date}. Motivo: {reason}',
  'document.correctedAfterSigning':
    'Questo rapporto è stato corretto dopo la firma. Le modifiche sono elencate in fondo.',
  'document.corrected': 'Questo rapporto è stato corretto. Le modifiche sono elencate in fondo.',
  'document.changesAfterSigning': 'Modifiche dopo la firma',
  'document.changesAfterSubmission': 'Modifiche dopo l’invio',
  'document.correction': '{time}, da {name}. Motivo: {reason}',
  'document.mailSubject': 'Rapporto di lavoro n. {number} di {company}',
  'document.mailBody': 'In allegato il rapporto di lavoro n. {number} ({title}) in formato PDF.',
  'document.correctedMailSubject': 'Rapporto di lavoro rettificato n. {number} di {company}',
  'document.correctedMailBody':
    'In allegato il rapporto di lavoro rettificato n. {number} ({title}) in formato PDF.',
  'document.originalNumber': 'Numero precedente',
};
