export const NOTICE_MESSAGES = {
  'notice.dismiss': 'Schließen',
  'notice.itemGone': '„{title}“ wurde gelöscht oder ist dir nicht mehr zugeteilt.',
  'notice.startUndone': 'Der Start von „{title}“ wurde zurückgenommen. {reason}',
  'notice.stopUndone': 'Der Stopp bei „{title}“ wurde zurückgenommen. {reason}',
  'notice.doneUndone': 'Der Abschluss von „{title}“ wurde zurückgenommen. {reason}',
  'notice.editUndone': 'Deine Änderung an „{title}“ wurde zurückgenommen. {reason}',
  'notice.withdrawalUndone': '„{title}“ konnte nicht zurückgezogen werden. {reason}',
  'notice.returnVisitUndone': 'Der weitere Einsatz für „{title}“ wurde nicht vorgemerkt. {reason}',
  'notice.noAccessUndone': '„Kein Zugang“ wurde für „{title}“ nicht gespeichert. {reason}',
  'notice.withEnteredText': '{notice} Deine Eingabe war: {text}',
  'notice.withHoursKept': '{notice} Deine Stunden bleiben erhalten.',
  'notice.timeNotSaved': 'Die Zeit für „{subject}“ wurde nicht gespeichert. {reason}',
  'notice.draftRemoved': 'Das Büro hat „{title}“ gelöscht, deshalb wurde dein Entwurf entfernt.',
  'notice.reportDiffers':
    'Das Büro hat schon eine andere Fassung deines Berichts zu „{title}“. Deine Angaben liegen als neuer Entwurf unter „Meine Berichte“.',
  'notice.photoMissing': 'Ein Foto ist nicht mehr auf dem Handy.',
};
