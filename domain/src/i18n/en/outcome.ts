export const OUTCOME_MESSAGES = {
  'outcome.title': 'How did the visit end?',
  'outcome.options': 'How the visit ended',
  'outcome.note': 'Note for the office',
  'outcome.finished': 'Finished',
  'outcome.finishedHint': 'Nothing is left to do',
  'outcome.finishedToast': 'Appointment marked done',
  'outcome.returnVisitHint': 'The office will book it',
  'outcome.returnVisitNote': 'What is still needed?',
  'outcome.returnVisitSubmit': 'Mark done and tell the office',
  'outcome.returnVisitToast': 'Marked done. The office will book another visit.',
  'outcome.noAccessHint': 'Nobody was there, or no way in',
  'outcome.noAccessNote': 'What happened? (optional)',
  'outcome.noAccessSubmit': 'Cancel visit and tell the office',
  'outcome.noAccessToast': 'Visit cancelled. Your hours are kept.',
  'outcome.consequence': 'This stops your clock. Only the office can reopen the job.',
  'outcome.sharedConsequence':
    'This closes it for {names} too, who will be told. It stops only your own clock. Only the office can reopen the job.',
} as const;
