export const PHOTO_MESSAGES = {
  'photo.take': 'Zrób zdjęcie',
  'photo.torchOn': 'Włącz latarkę',
  'photo.torchOff': 'Wyłącz latarkę',
  'photo.captureFailed': 'Nie dodano zdjęcia. Spróbuj ponownie lub użyj galerii.',
  'photo.fieldFull': 'To pole jest pełne.',
  'photo.cameraDenied':
    'Crewdocket nie ma dostępu do aparatu. Zezwól na to w ustawieniach, aby robić zdjęcia do protokołów.',
  'photo.openSettings': 'Ustawienia',
  'photo.pickLost': 'Telefon zamknął aplikację podczas wybierania zdjęć. Wybierz je ponownie.',
  'photo.loading': 'Wczytywanie zdjęcia',
  'photo.adding': 'Dodawanie zdjęcia',
  'photo.unavailable': 'Zdjęcie niedostępne',
  'photo.description': 'Zdjęcie z protokołu',
  'photo.position': 'Zdjęcie {position} z {count}',
  'photo.remove': 'Usuń zdjęcie',
  'photo.keep': 'Zostaw zdjęcie',
};
