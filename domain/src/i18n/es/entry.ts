export const ENTRY_MESSAGES = {
  'entry.welcome': 'Te damos la bienvenida',
  'entry.tagline': 'Tus servicios y partes de trabajo, con o sin cobertura.',
  'entry.privacyPolicy': 'Política de privacidad',
  'entry.joinCompany': 'Unirse a una empresa',
  'entry.joinHelp': 'Tu responsable tiene el código de empresa.',
  'entry.companyCode': 'Código de empresa',
  'entry.name': 'Tu nombre (opcional)',
  'entry.nameHint': 'Lo verá tu equipo y saldrá en los partes',
  'entry.usernameHint': 'De 4 a 30 letras, números, puntos o guiones bajos',
  'entry.join': 'Unirse',
  'entry.haveAccount': 'Ya tengo una cuenta',
  'entry.signInHelp': 'Consulta tu agenda y envía los partes.',
  'entry.forgotPassword': '¿Has olvidado la contraseña?',
  'entry.haveCompanyCode': 'Tengo un código de empresa',
  'entry.pendingTitle': 'Pendiente de aprobación',
  'entry.pendingHelp': 'Tu responsable debe aprobar este teléfono. Después, la app se abrirá sola.',
  'entry.pendingManagerHelp':
    'Como responsable, apruebas tú este teléfono: en la consola, en «Team and devices». Después, la app se abrirá sola.',
  'entry.retiredTitle': 'Teléfono fuera de uso',
  'entry.retiredHelp': 'Está enviando el trabajo que le queda y después cerrará la sesión.',
  'entry.suspended': 'Tu responsable ha suspendido este teléfono.',
  'entry.suspendedManagerHelp':
    'Este teléfono está suspendido. Como responsable, puedes volver a aprobarlo en la consola, en «Team and devices».',
  'entry.licenceEnded': 'La licencia de este teléfono caducó el {date}.',
  'entry.licenceUnpaid': 'Este teléfono está aprobado, pero su licencia aún no se ha pagado.',
  'entry.licenceManagerHelp':
    'Este teléfono no tiene licencia pagada. Como responsable, puedes pagarla en la consola, en «Licences».',
  'entry.openConsole': 'Abrir la consola',
  'entry.noChange': 'Aún no hay cambios',
  'entry.connectToCheck': 'Conéctate para volver a comprobarlo.',
  'entry.unsentWork': 'Sin enviar: {work}. Tu trabajo está a salvo en el teléfono.',
  'entry.signedInAs': 'Sesión de {username} · {company}',
  'entry.accountNotNeeded': '¿Ya no necesitas esta cuenta?',
  'entry.signedOut':
    'Se ha cerrado tu sesión. El trabajo sin enviar sigue en el teléfono hasta que vuelvas a entrar.',
  'entry.signedOutRetired':
    'Este teléfono ya no se usa con tu cuenta. Todo el trabajo ha llegado a la oficina.',
  'entry.signedOutWithDrafts':
    'Este teléfono ya no se usa con tu cuenta. Ha enviado lo que ha podido, pero aún tiene partes sin terminar. Si los necesitas, habla con tu responsable.',
  'entry.accountDeleted': 'Se ha eliminado tu cuenta o tu empresa.',
  'entry.accountDeletedWithWork':
    'Se ha eliminado tu cuenta o tu empresa. El trabajo que queda en el teléfono ya no se puede enviar.',
  'entry.eraseWork': 'Borrar este trabajo',
  'entry.eraseTitle': '¿Borrar este trabajo?',
  'entry.eraseHelp':
    'Los borradores, partes y fotos de la cuenta eliminada se borrarán del teléfono para siempre.',
  'entry.erase': 'Borrar',
  'entry.erased': 'El trabajo se ha borrado.',
  'entry.storageErrorTitle': 'No se han podido abrir tus datos',
  'entry.storageErrorHelp': 'No se ha borrado nada. Si vuelve a pasar, reinicia el teléfono.',
};
