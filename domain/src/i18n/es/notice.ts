export const NOTICE_MESSAGES = {
  'notice.dismiss': 'Cerrar',
  'notice.itemGone': '«{title}» se ha eliminado o ya no lo tienes asignado.',
  'notice.startUndone': 'Se ha deshecho el inicio de «{title}». {reason}',
  'notice.stopUndone': 'Se ha deshecho la parada del cronómetro en «{title}». {reason}',
  'notice.doneUndone': 'Se ha deshecho la finalización de «{title}». {reason}',
  'notice.editUndone': 'Se ha deshecho tu cambio en «{title}». {reason}',
  'notice.withdrawalUndone': 'No se ha podido retirar «{title}». {reason}',
  'notice.returnVisitUndone': 'Se ha deshecho la petición de otra visita para «{title}». {reason}',
  'notice.noAccessUndone': 'No se ha registrado «Sin acceso» en «{title}». {reason}',
  'notice.withEnteredText': '{notice} Habías escrito: {text}',
  'notice.withHoursKept': '{notice} Tus horas se conservan.',
  'notice.timeNotSaved': 'No se han guardado las horas de «{subject}». {reason}',
  'notice.draftRemoved': 'La oficina ha eliminado «{title}», así que se ha borrado tu borrador.',
  'notice.reportDiffers':
    'La oficina ya tiene otra versión de tu parte de «{title}». Tus respuestas quedan como nuevo borrador en «Partes».',
  'notice.photoMissing': 'Una foto ya no está en el teléfono.',
};
