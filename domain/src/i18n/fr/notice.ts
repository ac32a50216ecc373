export const NOTICE_MESSAGES = {
  'notice.dismiss': 'Fermer',
  'notice.itemGone': '« {title} » a été supprimé ou ne vous est plus attribué.',
  'notice.startUndone': 'Le démarrage de « {title} » a été annulé. {reason}',
  'notice.stopUndone': 'L’arrêt du chrono de « {title} » a été annulé. {reason}',
  'notice.doneUndone': 'La clôture de « {title} » a été annulée. {reason}',
  'notice.editUndone': 'Votre modification de « {title} » a été annulée. {reason}',
  'notice.withdrawalUndone': 'Le retrait de « {title} » a été annulé. {reason}',
  'notice.returnVisitUndone':
    'La demande de nouveau passage pour « {title} » a été annulée. {reason}',
  'notice.noAccessUndone': '« Accès impossible » n’a pas été enregistré pour « {title} ». {reason}',
  'notice.withEnteredText': '{notice} Vous aviez saisi : {text}',
  'notice.withHoursKept': '{notice} Vos heures sont conservées.',
  'notice.timeNotSaved': 'Les heures de « {subject} » n’ont pas été enregistrées. {reason}',
  'notice.draftRemoved': 'Le bureau a supprimé « {title} ». Votre brouillon a donc été retiré.',
  'notice.reportDiffers':
    'Le bureau a déjà une autre version de votre rapport pour « {title} ». Vos réponses sont gardées en brouillon dans « Mes rapports ».',
  'notice.photoMissing': 'Une photo n’est plus sur ce téléphone.',
};
