export const DOCUMENT_MESSAGES = {
  'document.reportName': 'Protokół prac nr {number}',
  'document.visit': 'Wizyta',
  'document.author': 'Wykonawca',
  'document.pageNumber': 'Strona {page} z {count}',
  'document.signedAt': 'Podpisano {date} o godz. {time}',
  'document.missingPhotos': 'Zdjęcia jeszcze nieodebrane: {count} z {total}',
  'document.lostPhotos': 'Zdjęcia, których nie udało się wysłać: {count} z {total}',
  'document.voided': 'Unieważniony. Protokół wycofano {date} ({name}). Powód: {reason}',
  'document.correctedAfterSigning':
    'Protokół poprawiono po podpisaniu. Wykaz zmian znajduje się na końcu.',
  'document.corrected': 'Protokół został poprawiony. Wykaz zmian znajduje się na końcu.',
  'document.changesAfterSigning': 'Zmiany po podpisaniu',
  'document.changesAfterSubmission': 'Zmiany po wysłaniu',
  'document.correction': '{time}, {name}. Powód: {reason}',
  'document.mailSubject': 'Protokół prac nr {number} – {company}',
  'document.mailBody':
    'W załączniku przesyłamy protokół prac nr {number} ({title}) w formacie PDF.',
  'document.correctedMailSubject': 'Poprawiony protokół prac nr {number} – {company}',
  'document.correctedMailBody':
    'W załączniku przesyłamy poprawiony protokół prac nr {number} ({title}) w formacie PDF.',
  'document.originalNumber': 'Poprzedni numer',
};
