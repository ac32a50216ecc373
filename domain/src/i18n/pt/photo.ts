export const PHOTO_MESSAGES = {
  'photo.take': 'Tirar foto',
  'photo.torchOn': 'Ligar a luz',
  'photo.torchOff': 'Desligar a luz',
  'photo.captureFailed': 'Nenhuma foto foi adicionada. Tente de novo ou use a galeria.',
  'photo.fieldFull': 'Este campo está cheio.',
  'photo.cameraDenied':
    'O Crewdocket não pode usar a câmara. Permita-o nas definições para tirar fotos para os relatórios.',
  'photo.openSettings': 'Abrir definições',
  'photo.pickLost': 'O telemóvel fechou a app enquanto escolhia as fotos. Escolha-as de novo.',
  'photo.loading': 'A carregar a foto',
  'photo.adding': 'A adicionar a foto',
  'photo.unavailable': 'Foto indisponível',
  'photo.description': 'Foto do relatório',
  'photo.position': 'Foto {position} de {count}',
  'photo.remove': 'Remover foto',
  'photo.keep': 'Manter foto',
};
