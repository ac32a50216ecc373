export const PHOTO_MESSAGES = {
  'photo.take': 'Foto aufnehmen',
  'photo.torchOn': 'Licht einschalten',
  'photo.torchOff': 'Licht ausschalten',
  'photo.captureFailed': 'Kein Foto hinzugefügt. Versuch es noch einmal oder nimm die Galerie.',
  'photo.fieldFull': 'Dieses Feld ist voll.',
  'photo.cameraDenied':
    'Crewdocket darf die Kamera nicht nutzen. Erlaube es in den Einstellungen, um Fotos für Berichte zu machen.',
  'photo.openSettings': 'Einstellungen',
  'photo.pickLost':
    'Das Handy hat die App während der Fotoauswahl geschlossen. Wähle die Fotos noch einmal.',
  'photo.loading': 'Foto wird geladen',
  'photo.adding': 'Foto wird hinzugefügt',
  'photo.unavailable': 'Foto nicht verfügbar',
  'photo.description': 'Foto zum Bericht',
  'photo.position': 'Foto {position} von {count}',
  'photo.remove': 'Foto entfernen',
  'photo.keep': 'Foto behalten',
};
