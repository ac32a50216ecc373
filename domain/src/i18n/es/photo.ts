export const PHOTO_MESSAGES = {
  'photo.take': 'Hacer foto',
  'photo.torchOn': 'Encender la luz',
  'photo.torchOff': 'Apagar la luz',
  'photo.captureFailed': 'No se ha añadido ninguna foto. Inténtalo de nuevo o usa la galería.',
  'photo.fieldFull': 'Este campo está lleno.',
  'photo.cameraDenied':
    'Crewdocket no puede usar la cámara. Permítelo en los ajustes para hacer fotos para los partes.',
  'photo.openSettings': 'Abrir ajustes',
  'photo.pickLost': 'El teléfono cerró la app mientras elegías las fotos. Elígelas de nuevo.',
  'photo.loading': 'Cargando foto',
  'photo.adding': 'Añadiendo foto',
  'photo.unavailable': 'Foto no disponible',
  'photo.description': 'Foto del parte',
  'photo.position': 'Foto {position} de {count}',
  'photo.remove': 'Quitar foto',
  'photo.keep': 'Conservar foto',
};
