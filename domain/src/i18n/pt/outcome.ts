export const OUTCOME_MESSAGES = {
  'outcome.title': 'Como terminou a visita?',
  'outcome.options': 'Resultado da visita',
  'outcome.note': 'Nota para o escritório',
  'outcome.finished': 'Trabalho terminado',
  'outcome.finishedHint': 'Não falta fazer nada',
  'outcome.finishedToast': 'Serviço concluído',
  'outcome.returnVisitHint': 'O escritório vai agendá-la',
  'outcome.returnVisitNote': 'O que falta?',
  'outcome.returnVisitSubmit': 'Concluir e avisar o escritório',
  'outcome.returnVisitToast': 'Concluído. O escritório vai agendar outra visita.',
  'outcome.noAccessHint': 'Não estava ninguém ou não deu para entrar',
  'outcome.noAccessNote': 'O que aconteceu? (opcional)',
  'outcome.noAccessSubmit': 'Cancelar e avisar o escritório',
  'outcome.noAccessToast': 'Visita cancelada. As suas horas ficam registadas.',
  'outcome.consequence': 'O seu cronómetro vai parar. Só o escritório pode reabrir o serviço.',
  'outcome.sharedConsequence':
    'O serviço fecha também para {names}. O resto da equipa recebe um alerta. Apenas o seu cronómetro vai parar. Só o escritório pode reabrir o serviço.',
};
