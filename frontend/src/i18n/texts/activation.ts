import { defineTexts } from '../define-texts';

export const activation = defineTexts(
  {
    code: 'Activation code',
    open: 'I have an activation code',
    intro: 'No e-mail? Type or scan the code that HR gave you.',
    scan: 'Scan the code',
    stopScanning: 'Type it instead',
    noCamera: 'The camera is not available. Type the code instead.',
    otherQr: 'That QR code is not an activation code.',
    useEmail: 'Sign in with e-mail',
    otherAccount: 'This link has an activation code, but {{name}} is signed in on this device.',
    switch: 'Sign out and use the code',
    explanation:
      '{{name}} scans this with a phone’s camera, or types it at {{host}}. It works once, until {{until}}.',
    qr: 'QR code of the activation code',
    print: 'Print',
    printMany: 'Print activation codes',
    revoke: 'Cancel this code',
    revoked: 'The code no longer works',
    signOut: { title: 'Sign out?', text: 'To sign in again you will need a new activation code from HR.' },
  },
  {
    code: 'Código de ativação',
    open: 'Tenho um código de ativação',
    intro: 'Não tem e-mail? Digite ou leia o código que o RH entregou.',
    scan: 'Ler o código',
    stopScanning: 'Prefiro digitar',
    noCamera: 'A câmera não está disponível. Digite o código.',
    otherQr: 'Este QR code não é um código de ativação.',
    useEmail: 'Entrar com e-mail',
    otherAccount: 'Este link traz um código de ativação, mas a conta aberta neste aparelho é de {{name}}.',
    switch: 'Sair e usar o código',
    explanation:
      '{{name}} lê este código com a câmera do celular ou o digita em {{host}}. Ele vale uma vez, até {{until}}.',
    qr: 'QR code do código de ativação',
    print: 'Imprimir',
    printMany: 'Imprimir códigos de ativação',
    revoke: 'Cancelar este código',
    revoked: 'O código deixou de valer',
    signOut: {
      title: 'Sair?',
      text: 'Para entrar de novo, você precisará de um novo código de ativação do RH.',
    },
  },
);
