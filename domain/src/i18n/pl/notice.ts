export const NOTICE_MESSAGES = {
  'notice.dismiss': 'Zamknij',
  'notice.itemGone': 'Pozycja „{title}” została usunięta lub nie jest już przydzielona do Ciebie.',
  'notice.startUndone': 'Cofnięto rozpoczęcie zlecenia „{title}”. {reason}',
  'notice.stopUndone': 'Cofnięto zatrzymanie licznika w zleceniu „{title}”. {reason}',
  'notice.doneUndone': 'Cofnięto zakończenie pozycji „{title}”. {reason}',
  'notice.editUndone': 'Cofnięto Twoją zmianę w zleceniu „{title}”. {reason}',
  'notice.withdrawalUndone': 'Nie udało się wycofać zlecenia „{title}”. {reason}',
  'notice.returnVisitUndone': 'Cofnięto prośbę o kolejną wizytę w zleceniu „{title}”. {reason}',
  'notice.noAccessUndone': 'Nie zapisano braku dostępu w zleceniu „{title}”. {reason}',
  'notice.withEnteredText': '{notice} Wpisany tekst: {text}',
  'notice.withHoursKept': '{notice} Twoje godziny zostają zachowane.',
  'notice.timeNotSaved': 'Nie zapisano czasu dla wpisu „{subject}”. {reason}',
  'notice.draftRemoved': 'Biuro usunęło zlecenie „{title}”, więc Twój szkic też został usunięty.',
  'notice.reportDiffers':
    'Biuro ma już inną wersję Twojego protokołu ze zlecenia „{title}”. Twoje odpowiedzi są w nowym szkicu w sekcji „Moje protokoły”.',
  'notice.photoMissing': 'Jednego ze zdjęć nie ma już w telefonie.',
};
