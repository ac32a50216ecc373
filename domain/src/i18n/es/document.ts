export const DOCUMENT_MESSAGES = {
  'document.reportName': 'Parte de trabajo n.º {number}',
  'document.visit': 'Visita',
  'document.author': 'Realizado por',
  'document.pageNumber': 'Página {page} de {count}',
  'document.signedAt': 'Firmado el {date} a las {time}',
  'document.missingPhotos': 'Fotos aún no recibidas: {count} de {total}',
  'document.lostPhotos': 'Fotos que no se pudieron enviar: {count} de {total}',
  'document.voided': 'Anulado. {name} retiró este parte el {date}. Motivo: {reason}',
  'document.correctedAfterSigning':
    'Este parte se corrigió después de la firma. Los cambios figuran al final.',
  'document.corrected': 'Este parte se ha corregido. Los cambios figuran al final.',
  'document.changesAfterSigning': 'Cambios posteriores a la firma',
  'document.changesAfterSubmission': 'Cambios posteriores al envío',
  'document.correction': '{time}, por {name}. Motivo: {reason}',
  'document.mailSubject': 'Parte de trabajo n.º {number} de {company}',
  'document.mailBody': 'Adjuntamos el parte de trabajo n.º {number} ({title}) en PDF.',
  'document.correctedMailSubject': 'Parte de trabajo corregido n.º {number} de {company}',
  'document.correctedMailBody':
    'Adjuntamos el parte de trabajo corregido n.º {number} ({title}) en PDF.',
  'document.originalNumber': 'Número anterior',
};
