export const PHOTO_MESSAGES = {
  'photo.take': 'Take photo',
  'photo.torchOn': 'Turn the light on',
  'photo.torchOff': 'Turn the light off',
  'photo.captureFailed': 'No photo was added. Try again, or use the gallery.',
  'photo.fieldFull': 'This field is full.',
  'photo.cameraDenied':
    'Crewdocket may not use the camera. Allow it in Settings to take photos for reports.',
  'photo.openSettings': 'Open Settings',
  'photo.pickLost': 'The phone closed the app while you chose photos. Choose them again.',
  'photo.loading': 'Loading photo',
  'photo.adding': 'Adding photo',
  'photo.unavailable': 'Photo not available',
  'photo.description': 'Report photo',
  'photo.position': 'Photo {position} of {count}',
  'photo.remove': 'Remove photo',
  'photo.keep': 'Keep photo',
} as const;
