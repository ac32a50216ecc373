export const NOTICE_MESSAGES = {
  'notice.dismiss': 'Fechar',
  'notice.itemGone': '«{title}» foi eliminado ou já não lhe está atribuído.',
  'notice.startUndone': 'O início de «{title}» foi anulado. {reason}',
  'notice.stopUndone': 'A paragem do cronómetro em «{title}» foi anulada. {reason}',
  'notice.doneUndone': 'A conclusão de «{title}» foi anulada. {reason}',
  'notice.editUndone': 'A sua alteração a «{title}» foi anulada. {reason}',
  'notice.withdrawalUndone': 'Não foi possível retirar «{title}». {reason}',
  'notice.returnVisitUndone': 'O pedido de outra visita para «{title}» foi anulado. {reason}',
  'notice.noAccessUndone': '«Sem acesso» não ficou registado em «{title}». {reason}',
  'notice.withEnteredText': '{notice} Tinha escrito: {text}',
  'notice.withHoursKept': '{notice} As suas horas ficam registadas.',
  'notice.timeNotSaved': 'As horas de «{subject}» não foram guardadas. {reason}',
  'notice.draftRemoved': 'O escritório eliminou «{title}», por isso o seu rascunho foi removido.',
  'notice.reportDiffers':
    'O escritório já tem outra versão do seu relatório de «{title}». As suas respostas ficam como novo rascunho em «Relatórios».',
  'notice.photoMissing': 'Uma foto já não está no telemóvel.',
};
