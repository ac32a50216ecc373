export const PHOTO_MESSAGES = {
  'photo.take': 'Prendre une photo',
  'photo.torchOn': 'Allumer la lampe',
  'photo.torchOff': 'Éteindre la lampe',
  'photo.captureFailed': 'Aucune photo ajoutée. Réessayez ou utilisez la galerie.',
  'photo.fieldFull': 'Ce champ est plein.',
  'photo.cameraDenied':
    'Crewdocket n’a pas accès à l’appareil photo. Autorisez-le dans les réglages pour ajouter des photos aux rapports.',
  'photo.openSettings': 'Réglages',
  'photo.pickLost':
    'Le téléphone a fermé l’application pendant le choix des photos. Choisissez-les à nouveau.',
  'photo.loading': 'Chargement de la photo',
  'photo.adding': 'Ajout de la photo',
  'photo.unavailable': 'Photo indisponible',
  'photo.description': 'Photo du rapport',
  'photo.position': 'Photo {position} sur {count}',
  'photo.remove': 'Retirer la photo',
  'photo.keep': 'Garder la photo',
};
