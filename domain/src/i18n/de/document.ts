export const DOCUMENT_MESSAGES = {
  'document.reportName': 'Arbeitsbericht Nr. {number}',
  'document.visit': 'Einsatz',
  'document.author': 'Ausgeführt von',
  'document.pageNumber': 'Seite {page} von {count}',
  'document.signedAt': 'Unterschrieben am {date} um {time}',
  'document.missingPhotos':
    '{count} von {total, plural, one {# Foto} other {# Fotos}} noch nicht eingegangen',
  'document.lostPhotos': 'Nicht übermittelte Fotos: {count} von {total}',
  'document.voided':
    'Storniert. {name} hat diesen Bericht am {date} zurückgezogen. Grund: {reason}',
  'document.correctedAfterSigning':
    'Dieser Bericht wurde nach der Unterschrift korrigiert. Die Änderungen stehen am Ende.',
  'document.corrected': 'Dieser Bericht wurde korrigiert. Die Änderungen stehen am Ende.',
  'document.changesAfterSigning': 'Änderungen nach der Unterschrift',
  'document.changesAfterSubmission': 'Änderungen nach der Abgabe',
  'document.correction': '{time}, von {name}. Grund: {reason}',
  'document.mailSubject': 'Arbeitsbericht Nr. {number} von {company}',
  'document.mailBody': 'Im Anhang erhalten Sie den Arbeitsbericht Nr. {number} ({title}) als PDF.',
  'document.correctedMailSubject': 'Korrigierter Arbeitsbericht Nr. {number} von {company}',
  'document.correctedMailBody':
    'Im Anhang erhalten Sie den korrigierten Arbeitsbericht Nr. {number} ({title}) als PDF.',
  'document.originalNumber': 'Frühere Nummer',
};
