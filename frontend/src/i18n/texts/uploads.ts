import { defineTexts } from '../define-texts';

export const uploads = defineTexts(
  {
    sources: { camera: 'Take a photo', library: 'Choose a photo', document: 'Choose a file' },
    hint_one: 'A photo, or a PDF of up to {{limit}}.',
    hint_other: 'Up to {{count}} files: photos, or PDFs of up to {{limit}} each.',
    preparing: 'Preparing the photo…',
    sending: 'Sending… {{percent}}%',
    notSent: 'Not sent yet',
    sendAgain: 'Send {{name}} again',
    remove: 'Remove {{name}}',
    full: 'You can attach at most {{max}} files. Remove one to add another.',
    refused: '{{name}} was not attached',
    tooLarge:
      'This file is {{size}}, and the limit is {{limit}}. Send a smaller one, or a photo of the page.',
    pickFailed: 'That could not be opened. Try again, or choose another file.',
    cameraDenied:
      'Batente is not allowed to use the camera. Allow it in the settings, or choose a photo that you already have.',
    open: 'Open',
    openFile: 'Open {{name}}',
    enlarge: 'Enlarge {{name}}',
    rotate: 'Rotate',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  {
    sources: { camera: 'Tirar foto', library: 'Escolher foto', document: 'Escolher arquivo' },
    hint_one: 'Uma foto, ou um PDF de até {{limit}}.',
    hint_other: 'Até {{count}} arquivos: fotos, ou PDFs de até {{limit}} cada.',
    preparing: 'Preparando a foto…',
    sending: 'Enviando… {{percent}}%',
    notSent: 'Ainda não enviado',
    sendAgain: 'Enviar {{name}} de novo',
    remove: 'Remover {{name}}',
    full: 'Você pode anexar no máximo {{max}} arquivos. Remova um para adicionar outro.',
    refused: '{{name}} não foi anexado',
    tooLarge: 'Este arquivo tem {{size}}, e o limite é {{limit}}. Envie um menor ou uma foto da página.',
    pickFailed: 'Não foi possível abrir. Tente de novo ou escolha outro arquivo.',
    cameraDenied:
      'O Batente não tem permissão para usar a câmera. Permita nas configurações do aparelho ou escolha uma foto que você já tem.',
    open: 'Abrir',
    openFile: 'Abrir {{name}}',
    enlarge: 'Ampliar {{name}}',
    rotate: 'Girar',
    zoomIn: 'Aumentar o zoom',
    zoomOut: 'Diminuir o zoom',
  },
);
