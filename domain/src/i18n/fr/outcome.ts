export const OUTCOME_MESSAGES = {
  'outcome.title': 'Comment s’est terminé le passage ?',
  'outcome.options': 'Résultat du passage',
  'outcome.note': 'Note pour le bureau',
  'outcome.finished': 'Travail terminé',
  'outcome.finishedHint': 'Il ne reste rien à faire',
  'outcome.finishedToast': 'Intervention terminée',
  'outcome.returnVisitHint': 'Le bureau le planifiera',
  'outcome.returnVisitNote': 'Que reste-t-il à faire ?',
  'outcome.returnVisitSubmit': 'Terminer et prévenir le bureau',
  'outcome.returnVisitToast': 'Terminée. Le bureau planifiera un nouveau passage.',
  'outcome.noAccessHint': 'Personne sur place, ou entrée impossible',
  'outcome.noAccessNote': 'Que s’est-il passé ? (facultatif)',
  'outcome.noAccessSubmit': 'Annuler et prévenir le bureau',
  'outcome.noAccessToast': 'Passage annulé. Vos heures sont conservées.',
  'outcome.consequence': 'Votre chrono s’arrête. Seul le bureau peut rouvrir l’intervention.',
  'outcome.sharedConsequence':
    'L’intervention sera aussi clôturée pour {names}. Le reste de l’équipe recevra une alerte. Seul votre chrono s’arrête. Seul le bureau peut rouvrir l’intervention.',
};
