export const NOTICE_MESSAGES = {
  'notice.dismiss': 'Dismiss',
  'notice.itemGone': '“{title}” was deleted or is no longer assigned to you.',
  'notice.startUndone': 'Start was undone for “{title}”. {reason}',
  'notice.stopUndone': 'Stop was undone for “{title}”. {reason}',
  'notice.doneUndone': 'Mark done was undone for “{title}”. {reason}',
  'notice.editUndone': 'Your edit was undone for “{title}”. {reason}',
  'notice.withdrawalUndone': 'Withdraw was undone for “{title}”. {reason}',
  'notice.returnVisitUndone': 'Needs another visit was undone for “{title}”. {reason}',
  'notice.noAccessUndone': 'No access was undone for “{title}”. {reason}',
  'notice.withEnteredText': '{notice} You had entered: {text}',
  'notice.withHoursKept': '{notice} Your hours on it are kept.',
  'notice.timeNotSaved': 'The time on “{subject}” was not saved. {reason}',
  'notice.draftRemoved': 'The office deleted “{title}”, so your draft report was removed.',
  'notice.reportDiffers':
    'The office already has a different version of your report for “{title}”. Your answers are kept as a new draft in My reports.',
  'notice.photoMissing': 'A photo is no longer on this phone.',
} as const;
