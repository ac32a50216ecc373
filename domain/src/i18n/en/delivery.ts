export const DELIVERY_MESSAGES = {
  'delivery.myReports': 'My reports',
  'delivery.drafts': '{count, plural, one {Draft} other {Drafts}}',
  'delivery.toSend': 'To send',
  'delivery.sentThisWeek': 'Sent this week',
  'delivery.receivedSection': 'Received by the office',
  'delivery.yesterday': 'yesterday',
  'delivery.showOlder': 'Show older reports',
  'delivery.emptyTitle': 'No reports yet',
  'delivery.emptyHelp': 'Open an appointment in the agenda and tap Fill report.',
  'delivery.unreadableReports':
    '{count, plural, one {# report} other {# reports}} on this phone could not be opened. Nothing was deleted. Restart or update the app.',
  'delivery.queued': 'Queued.',
  'delivery.waitingOffline':
    'The report is safe on this phone and is sent as soon as there is a connection.',
  'delivery.waitingOnError':
    'The report is safe on this phone and is sent once the problem above is solved.',
  'delivery.waitingOnAppointment':
    'The report is safe on this phone. Its job was not accepted, so open the job and send it again.',
  'delivery.keepOpenForReport': 'Keep the app open until the office has the report.',
  'delivery.keepOpenForPhotos': 'Keep the app open until the photos are sent.',
  'delivery.backgroundUpload':
    'The photos keep sending when you put the phone away. Do not swipe the app closed.',
  'delivery.received': 'Received by the office.',
  'delivery.receipt': 'No. {number}, {time}',
  'delivery.photosSent': 'Photos sent',
  'delivery.photoProgress': '{sentCount} of {count, plural, one {# photo} other {# photos}} sent',
  'delivery.photosFailed': 'Not every photo was sent.',
  'delivery.abandonPhotos': 'Leave them out',
  'delivery.abandonTitle': 'Stop sending these photos?',
  'delivery.abandonHelp': 'The office keeps the report and reads that these photos will not come.',
  'delivery.confirmAbandon': 'Stop sending',
  'delivery.voided': 'The office made this report void.',
  'delivery.corrected': 'The office corrected this report. Its PDF shows the changes.',
} as const;
