export const OUTCOME_MESSAGES = {
  'outcome.title': 'Jak zakończyła się wizyta?',
  'outcome.options': 'Wynik wizyty',
  'outcome.note': 'Notatka dla biura',
  'outcome.finished': 'Praca skończona',
  'outcome.finishedHint': 'Nie ma już nic do zrobienia',
  'outcome.finishedToast': 'Zlecenie zakończone',
  'outcome.returnVisitHint': 'Biuro ją zaplanuje',
  'outcome.returnVisitNote': 'Co jeszcze jest potrzebne?',
  'outcome.returnVisitSubmit': 'Zakończ i powiadom biuro',
  'outcome.returnVisitToast': 'Zakończono. Biuro zaplanuje kolejną wizytę.',
  'outcome.noAccessHint': 'Nikogo nie było lub nie dało się wejść',
  'outcome.noAccessNote': 'Co się stało? (opcjonalnie)',
  'outcome.noAccessSubmit': 'Odwołaj i powiadom biuro',
  'outcome.noAccessToast': 'Wizyta odwołana. Twoje godziny zostają zachowane.',
  'outcome.consequence': 'Twój licznik się zatrzyma. Tylko biuro może ponownie otworzyć zlecenie.',
  'outcome.sharedConsequence':
    'Zlecenie zamknie się też dla reszty ekipy ({names}), która dostanie komunikat. Zatrzyma się tylko Twój licznik. Tylko biuro może je ponownie otworzyć.',
};
