// Every word of a PDF apart from the firm's own and those in the domain's `answerText`.

import { formatCount } from '@crewdocket/domain/format';

export const PDF_LABELS = {
  client: 'Client',
  address: 'Address',
  visit: 'Visit',
  author: 'Carried out by',
  project: 'Project',
  originalNumber: 'Earlier number',
  signature: 'Signature',
  pageNumberPattern: 'Page {page} of {count}',
  signedCorrectionsHeading: 'Changed after signing',
  unsignedCorrectionsHeading: 'Changed after submission',
  signedCorrectionsNotice:
    'This report was corrected after signing. The changes are listed at its end.',
  unsignedCorrectionsNotice: 'This report was corrected. The changes are listed at its end.',
  formatReportName: (number: number) => `Work report ${number}`,
  describeSigning: (date: string, time: string) => `Signed on ${date} at ${time}`,
  describeMissingPhotos: (count: number, total: number) =>
    `${count} of ${formatCount(total, 'photo')} not received yet`,
  describeLostPhotos: (count: number, total: number) =>
    `${count} of ${formatCount(total, 'photo')} could not be sent`,
  describeVoiding: (date: string, name: string, reason: string) =>
    `Void. ${name} withdrew this report on ${date}. Reason: ${reason}`,
  describeCorrection: (dateTime: string, name: string, reason: string) =>
    `${dateTime}, by ${name}. Reason: ${reason}`,
};
