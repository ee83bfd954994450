import { defineTexts } from '../define-texts';

export const qr = defineTexts(
  {
    scan: {
      aim: 'Point at the QR code',
      hint: 'It is on the screen of your site’s device. The punch is made as soon as it is read.',
      checking: 'Checking the code…',
      tryCurrent: 'No punch was made. Point at the code that your site’s device shows now.',
      tryAnother: 'No punch was made. Scan another device’s code. If there is none, tell HR the time.',
      tryAnotherOrFace: 'No punch was made. Use another device, or clock in with your face.',
      used: 'That punch stands, and no second one was made. To clock again, scan a new code.',
      failedTitle: 'The scanner did not start',
      failed: 'Close other apps that use the camera, check your connection and try again.',
      again: 'Scan again',
    },
    devices: {
      title: 'QR devices',
      none: 'A tablet or a spare phone at the entrance can show a changing QR code, which people scan to clock in. It can also be a shared clock, for those with no phone.',
      count_one: 'One QR device',
      count_other: '{{count}} QR devices',
      offlineCount: '{{offline}} offline',
      lastSeen: 'Last seen on {{date}} at {{time}}',
      online: 'showing codes',
      offline: 'offline',
    },
    pairing: {
      title: 'Pair a device',
      open: '1. On the shared device, open the Batente QR app or this address:',
      type: '2. Type this code there:',
      validity_one: 'The code works once, within the next minute.',
      validity_other: 'The code works once, within the next {{count}} minutes.',
      expired: 'This pairing code has expired.',
      renew: 'New code',
      done: 'Device paired',
    },
    revoke: {
      button: 'Revoke',
      title: 'Revoke {{name}}?',
      question:
        'It stops showing codes, and its last ones are refused from now on. Punches already made stand.',
      done: 'Device revoked',
    },
  },
  {
    scan: {
      aim: 'Aponte para o QR code',
      hint: 'Ele está na tela do aparelho do seu local. A marcação é feita assim que ele é lido.',
      checking: 'Conferindo o código…',
      tryCurrent:
        'Nenhuma marcação foi feita. Aponte para o código que o aparelho do seu local mostra agora.',
      tryAnother:
        'Nenhuma marcação foi feita. Leia o código de outro aparelho. Se não houver outro, informe o horário ao RH.',
      tryAnotherOrFace:
        'Nenhuma marcação foi feita. Use outro aparelho ou bata o ponto com a biometria facial.',
      used: 'Aquela marcação continua valendo, e não foi feita outra. Para bater de novo, leia um novo código.',
      failedTitle: 'O leitor não abriu',
      failed: 'Feche outros aplicativos que usam a câmera, confira sua conexão e tente de novo.',
      again: 'Ler de novo',
    },
    devices: {
      title: 'Aparelhos de QR code',
      none: 'Um tablet ou celular na entrada pode mostrar um QR code que muda sempre, e os funcionários o leem para bater o ponto. Ele também pode ser um relógio compartilhado, para quem não tem celular.',
      count_one: 'Um aparelho de QR code',
      count_other: '{{count}} aparelhos de QR code',
      offlineCount: '{{offline}} sem conexão',
      lastSeen: 'Último contato em {{date}} às {{time}}',
      online: 'mostrando códigos',
      offline: 'sem conexão',
    },
    pairing: {
      title: 'Parear aparelho',
      open: '1. No aparelho que ficará no local, abra o aplicativo Batente QR ou este endereço:',
      type: '2. Digite nele este código:',
      validity_one: 'O código vale uma vez, por mais um minuto.',
      validity_other: 'O código vale uma vez, por mais {{count}} minutos.',
      expired: 'Este código de pareamento expirou.',
      renew: 'Novo código',
      done: 'Aparelho pareado',
    },
    revoke: {
      button: 'Revogar',
      title: 'Revogar {{name}}?',
      question:
        'Ele deixa de mostrar códigos, e os últimos são recusados a partir de agora. As marcações já feitas continuam valendo.',
      done: 'Aparelho revogado',
    },
  },
);
