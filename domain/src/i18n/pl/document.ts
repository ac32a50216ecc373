export const DOCUMENT_MESSAGES = {
  'document.reportName': 'Protokół wykonania prac nr {number}',
  'document.visit': 'Wizyta',
  'document.author': 'Prace wykonał(a)',
  'document.pageNumber': 'Strona {page} z {count}',
  'document.signedAt': 'Podpisano {date} o godz. {time}',
  'document.missingPhotos': 'Zdjęcia, które jeszcze nie dotarły: {count} z {total}',
  'document.lostPhotos': 'Zdjęcia, których nie udało się wysłać: {count} z {total}',
  'document.voided': 'Unieważniony. Protokół wycofano {date} ({name}). Powód: {reason}',
  'document.correctedAfterSigning':
    'Protokół poprawiono po podpisaniu. Wykaz zmian znajduje się na końcu.',
  'document.corrected': 'Protokół został poprawiony. Wykaz zmian znajduje się na końcu.',
  'document.changesAfterSigning': 'Zmiany po podpisaniu',
  'document.changesAfterSubmission': 'Zmiany po wysłaniu',
  'document.correction': '{time}, {name}. Powód: {reason}',
  'document.mailSubject': 'Protokół wykonania prac nr {number} – {company}',
  'document.mailBody':
    'W załączniku przesyłamy protokół wykonania prac nr {number} ({title}) w formacie PDF.',
  'document.correctedMailSubject': 'Poprawiony protokół wykonania prac nr {number} – {company}',
  'document.correctedMailBody':
    'W załączniku przesyłamy poprawiony protokół wykonania prac nr {number} ({title}) w formacie PDF.',
  'document.originalNumber': 'Poprzedni numer',
};
