export const ERROR_MESSAGES = {
  'error.unknown': 'Algo ha salido mal. Inténtalo de nuevo.',
  'error.connection': 'No hay conexión con el servidor. Compruébala e inténtalo de nuevo.',
  'error.proxyLimit':
    'El servidor no admite datos tan grandes (error 413). Avisa a quien lo administra.',
  'error.unreadableResponse': 'No se ha podido leer la respuesta del servidor. Actualiza la app.',
  'error.serverStatus': 'El servidor no funciona (error {status}). Inténtalo más tarde.',
  'error.phoneStorage':
    'No se ha podido guardar en el teléfono. Libera espacio e inténtalo de nuevo.',
  'error.invalidInput': 'Revisa los campos marcados.',
  'error.malformedRequest': 'No se ha podido leer la solicitud.',
  'error.invalidCode': 'El código es incorrecto o ha caducado',
  'error.invalidFile': 'No se ha podido leer el archivo.',
  'error.invalidPhoto': 'No se ha podido leer la foto.',
  'error.unauthenticated': 'Inicia sesión para continuar.',
  'error.invalidCredentials': 'Usuario o contraseña incorrectos',
  'error.wrongPassword': 'Contraseña incorrecta',
  'error.forbidden': 'Esta cuenta no tiene permiso para hacerlo.',
  'error.accountDeactivated': 'Esta cuenta está desactivada. Habla con tu responsable.',
  'error.lastManager':
    'La empresa necesita un responsable. Invita antes a otro o elimina la empresa.',
  'error.deviceUnregistered': 'Este teléfono aún no está registrado.',
  'error.devicePending': 'Tu responsable debe aprobar este teléfono.',
  'error.deviceRetired': 'Este teléfono solo puede enviar el trabajo que tiene guardado.',
  'error.licenceExpired': 'Licencia caducada, habla con tu responsable',
  'error.companySuspended':
    'Esta empresa está suspendida. No se ha borrado nada. Habla con quien administra el servidor.',
  'error.storageFull':
    'El almacenamiento de la empresa está lleno. Pide más espacio a quien administra el servidor.',
  'error.photosAwaitStorage':
    'El almacenamiento de tu empresa está lleno. Las fotos esperan en el teléfono hasta que haya espacio.',
  'error.notFound': 'Este elemento no existe o se ha eliminado.',
  'error.unknownRoute': 'El servidor no reconoce esta dirección.',
  'error.invalidJoinCode': 'Código no válido',
  'error.conflict': 'Ya no es posible.',
  'error.usernameTaken': 'Ese usuario ya existe',
  'error.staleRevision': 'Otra persona lo ha cambiado mientras editabas.',
  'error.reportRequired': 'Envía un parte antes de finalizar.',
  'error.payloadTooLarge': 'La solicitud supera el límite de 1 MB.',
  'error.fileTooLarge': 'El archivo supera el límite de {megabytes} MB.',
  'error.updateRequired': 'Actualiza la app. Tu trabajo sigue en el teléfono.',
  'error.tooManyAttempts': 'Demasiados intentos. Prueba de nuevo en unos minutos.',
  'error.retryInMinutes':
    'Demasiados intentos. Prueba de nuevo en {minutes, plural, one {# minuto} other {# minutos}}.',
  'error.internal': 'Algo ha fallado en el servidor. Inténtalo de nuevo.',
  'error.mailUnavailable': 'No hay conexión con el servidor de correo.',
  'error.unavailable': 'El servidor no está disponible. Inténtalo en un momento.',
  'error.hoursOverlap': 'Este horario se solapa con las horas de «{subject}».',
  'error.onlyOfficeCanChange': 'Ahora solo la oficina puede cambiar este servicio.',
  'error.officeChangedDetails': 'Mientras tanto, la oficina ha cambiado los mismos datos.',
  'error.templateNeedsUpdate': 'Actualiza la app para rellenar este parte.',
  'error.templateNotDownloaded':
    'La plantilla del parte aún no está en el teléfono. Conéctate e inténtalo de nuevo.',
  'error.reportAlreadySubmitted': 'Este parte ya se ha enviado.',
  'error.reportTooLarge': 'Un parte admite como máximo 500 kB de respuestas',
  'error.photoImportFailed':
    'No se ha podido añadir una foto. Puede que esté dañada o que el teléfono esté lleno.',
  'error.photoFieldFull': 'Un campo admite {max} fotos. Las demás no se han añadido.',
  'error.noFileViewer': 'Ninguna app del teléfono puede abrir este archivo. Instala un visor.',
  'error.fileNotDownloaded':
    'El archivo aún no está en el teléfono. Ábrelo cuando tengas cobertura.',
  'error.mailRefused': 'El correo ha sido rechazado.',
};
