import type { Translated } from '@batente/domain';

const en = {
  title: 'Face Check',
  starting: 'Starting the camera…',
  checking: 'Checking…',
  lookAhead: 'Look straight at the camera',
  left: 'Turn your head to the left',
  right: 'Turn your head to the right',
  lookBack: 'Look at the camera again',
  lookBackAndClose: 'Face the camera and close your eyes for a second',
  closeEyes: 'Close your eyes for a second',
  openEyes: 'Open your eyes',
  noFace: 'Put your face inside the oval',
  moreLight: 'Find more light',
  comeCloser: 'Come closer',
  onePerson: 'Only one person at a time',
  holdStill: 'Hold still, and keep the device still',
  wrongSide: 'That was the other side. Wait for the arrow',
  closeLonger: 'Keep them closed and count to two',
};

const pt: typeof en = {
  title: 'Conferência facial',
  starting: 'Ligando a câmera…',
  checking: 'Conferindo…',
  lookAhead: 'Olhe de frente para a câmera',
  left: 'Vire a cabeça para a esquerda',
  right: 'Vire a cabeça para a direita',
  lookBack: 'Olhe de novo para a câmera',
  lookBackAndClose: 'Olhe para a câmera e feche os olhos por um segundo',
  closeEyes: 'Feche os olhos por um segundo',
  openEyes: 'Abra os olhos',
  noFace: 'Coloque o rosto dentro do oval',
  moreLight: 'Procure mais luz',
  comeCloser: 'Chegue mais perto',
  onePerson: 'Uma pessoa de cada vez',
  holdStill: 'Não saia do lugar nem mexa o aparelho',
  wrongSide: 'Era para o outro lado. Espere a seta',
  closeLonger: 'Fique de olhos fechados e conte até dois',
};

export const promptTexts: Translated<typeof en> = { en, pt };
