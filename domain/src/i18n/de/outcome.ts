export const OUTCOME_MESSAGES = {
  'outcome.title': 'Wie ist der Einsatz gelaufen?',
  'outcome.options': 'Ergebnis des Einsatzes',
  'outcome.note': 'Notiz fürs Büro',
  'outcome.finished': 'Fertig',
  'outcome.finishedHint': 'Es ist nichts mehr zu tun',
  'outcome.finishedToast': 'Auftrag abgeschlossen',
  'outcome.returnVisitHint': 'Das Büro plant ihn ein',
  'outcome.returnVisitNote': 'Was fehlt noch?',
  'outcome.returnVisitSubmit': 'Abschließen und Büro informieren',
  'outcome.returnVisitToast': 'Abgeschlossen. Das Büro plant einen weiteren Einsatz.',
  'outcome.noAccessHint': 'Niemand da oder alles verschlossen',
  'outcome.noAccessNote': 'Was ist passiert? (optional)',
  'outcome.noAccessSubmit': 'Absagen und Büro informieren',
  'outcome.noAccessToast': 'Einsatz abgesagt. Deine Stunden bleiben erhalten.',
  'outcome.consequence': 'Deine Uhr wird gestoppt. Nur das Büro kann den Auftrag wieder öffnen.',
  'outcome.sharedConsequence':
    'Der Auftrag wird auch für {names} geschlossen. Wer mit eingeteilt ist, bekommt eine Meldung. Nur deine eigene Uhr stoppt. Nur das Büro kann den Auftrag wieder öffnen.',
};
