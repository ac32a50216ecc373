export const PHOTO_MESSAGES = {
  'photo.take': 'Scatta una foto',
  'photo.torchOn': 'Accendi la luce',
  'photo.torchOff': 'Spegni la luce',
  'photo.captureFailed': 'Nessuna foto aggiunta. Riprova o usa la galleria.',
  'photo.fieldFull': 'Questo campo è pieno.',
  'photo.cameraDenied':
    'Crewdocket non può usare la fotocamera. Consentilo nelle impostazioni per scattare foto per i rapportini.',
  'photo.openSettings': 'Impostazioni',
  'photo.pickLost': 'Il telefono ha chiuso l’app mentre sceglievi le foto. Sceglile di nuovo.',
  'photo.loading': 'Caricamento della foto',
  'photo.adding': 'Aggiunta della foto',
  'photo.unavailable': 'Foto non disponibile',
  'photo.description': 'Foto del rapportino',
  'photo.position': 'Foto {position} di {count}',
  'photo.remove': 'Rimuovi la foto',
  'photo.keep': 'Tieni la foto',
};
