export const OUTCOME_MESSAGES = {
  'outcome.title': '¿Cómo ha terminado la visita?',
  'outcome.options': 'Resultado de la visita',
  'outcome.note': 'Nota para la oficina',
  'outcome.finished': 'Trabajo terminado',
  'outcome.finishedHint': 'No queda nada por hacer',
  'outcome.finishedToast': 'Servicio finalizado',
  'outcome.returnVisitHint': 'La oficina la programará',
  'outcome.returnVisitNote': '¿Qué falta?',
  'outcome.returnVisitSubmit': 'Finalizar y avisar a la oficina',
  'outcome.returnVisitToast': 'Finalizado. La oficina programará otra visita.',
  'outcome.noAccessHint': 'No había nadie o no se pudo entrar',
  'outcome.noAccessNote': '¿Qué ha pasado? (opcional)',
  'outcome.noAccessSubmit': 'Cancelar visita y avisar a la oficina',
  'outcome.noAccessToast': 'Visita cancelada. Tus horas se conservan.',
  'outcome.consequence': 'Tu cronómetro se parará. Solo la oficina puede reabrir el servicio.',
  'outcome.sharedConsequence':
    'El servicio se cierra también para {names}. El resto del equipo recibirá un aviso. Solo se para tu cronómetro. Solo la oficina puede reabrir el servicio.',
};
