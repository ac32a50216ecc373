export const OUTCOME_MESSAGES = {
  'outcome.title': 'Com’è finita la visita?',
  'outcome.options': 'Esito della visita',
  'outcome.note': 'Nota per l’ufficio',
  'outcome.finished': 'Lavoro finito',
  'outcome.finishedHint': 'Non resta nulla da fare',
  'outcome.finishedToast': 'Intervento concluso',
  'outcome.returnVisitHint': 'La fisserà l’ufficio',
  'outcome.returnVisitNote': 'Che cosa manca?',
  'outcome.returnVisitSubmit': 'Concludi e avvisa l’ufficio',
  'outcome.returnVisitToast': 'Concluso. L’ufficio fisserà un’altra visita.',
  'outcome.noAccessHint': 'Non c’era nessuno o non si poteva entrare',
  'outcome.noAccessNote': 'Che cosa è successo? (facoltativo)',
  'outcome.noAccessSubmit': 'Annulla la visita e avvisa l’ufficio',
  'outcome.noAccessToast': 'Visita annullata. Le tue ore restano registrate.',
  'outcome.consequence': 'Il tuo timer si ferma. Solo l’ufficio può riaprire l’intervento.',
  'outcome.sharedConsequence':
    'L’intervento si chiude anche per {names}. Il resto della squadra riceverà un avviso. Si ferma solo il tuo timer. Solo l’ufficio può riaprire l’intervento.',
};
