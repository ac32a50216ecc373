export const DOCUMENT_MESSAGES = {
  'document.reportName': 'Work report {number}',
  'document.visit': 'Visit',
  'document.author': 'Carried out by',
  'document.pageNumber': 'Page {page} of {count}',
  'document.signedAt': 'Signed on {date} at {time}',
  'document.missingPhotos':
    '{count} of {total, plural, one {# photo} other {# photos}} not received yet',
  'document.lostPhotos':
    '{count} of {total, plural, one {# photo} other {# photos}} could not be sent',
  'document.voided': 'Void. {name} withdrew this report on {date}. Reason: {reason}',
  'document.correctedAfterSigning':
    'This report was corrected after signing. The changes are listed at its end.',
  'document.corrected': 'This report was corrected. The changes are listed at its end.',
  'document.changesAfterSigning': 'Changed after signing',
  'document.changesAfterSubmission': 'Changed after submission',
  'document.correction': '{time}, by {name}. Reason: {reason}',
  'document.mailSubject': 'Work report {number} from {company}',
  'document.mailBody': 'Work report {number} ({title}) is attached as a PDF.',
  'document.correctedMailSubject': 'Corrected work report {number} from {company}',
  'document.correctedMailBody': 'Corrected work report {number} ({title}) is attached as a PDF.',
  'document.originalNumber': 'Earlier number',
} as const;
