import { defineTexts } from '../define-texts';

export const sharedClock = defineTexts(
  {
    mode: 'Use as a shared clock',
    modeHint: 'People clock in on this device by face or badge, with no phone of their own.',
    online: 'taking punches',
    waiting_one: '1 punch waiting',
    waiting_other: '{{count}} punches waiting',
    offlineText: 'Punches made since then stay on the device, and are sent when it reconnects.',
    turnOff: {
      title: 'Stop using {{name}} as a shared clock?',
      confirm: 'Turn off',
      text: 'When it next connects, it erases its people’s data. Punches that it has not sent yet go to Rejected punches, where you can accept them.',
    },
    madeOn: 'Made on the shared clock at {{site}}.',
    badges: {
      title: 'Badges',
      text: 'A badge is quicker than typing a number, and is how people with no face enrolled clock in. They print ten to an A4 page.',
      printAll: 'Print this site’s badges',
      printMissing: 'Only for those who have none',
    },
    badge: {
      title: 'Badge',
      none: 'A badge identifies the person on the shared clock. With no face enrolled, it is all that they need.',
      issuedOn: 'Issued on {{date}}. If it is lost, revoke it and print a new one.',
      needsConsent:
        'The shared clock does not have this person’s face yet. They can agree to that in their Settings, or you can enroll them again.',
      print: 'Print badge',
      printAgain: 'Print a copy',
      revoke: 'Revoke badge',
      revokeTitle: 'Revoke this badge?',
      revokeText: 'Every copy of it stops working. Punches already made stand.',
      revoked: 'Badge revoked',
    },
    consent: {
      title: 'Use your face on the shared clock?',
      otherwise: 'If you would rather not, use your phone or a badge.',
      agree: 'I agree',
      done: 'The shared clock will recognise you',
    },
  },
  {
    mode: 'Usar como relógio compartilhado',
    modeHint:
      'As pessoas batem o ponto neste aparelho, com biometria facial ou crachá, sem precisar de celular.',
    online: 'registrando marcações',
    waiting_one: '1 marcação aguardando envio',
    waiting_other: '{{count}} marcações aguardando envio',
    offlineText: 'As marcações feitas desde então ficam no aparelho e são enviadas quando ele se reconectar.',
    turnOff: {
      title: 'Deixar de usar {{name}} como relógio compartilhado?',
      confirm: 'Desativar',
      text: 'Na próxima conexão, ele apaga os dados das pessoas. As marcações que ainda não enviou vão para Marcações recusadas, onde você pode aceitá-las.',
    },
    madeOn: 'Feita no relógio compartilhado do local {{site}}.',
    badges: {
      title: 'Crachás',
      text: 'O crachá é mais rápido do que digitar a matrícula, e é com ele que bate o ponto quem não tem biometria facial. Saem dez por folha A4.',
      printAll: 'Imprimir os crachás deste local',
      printMissing: 'Só de quem ainda não tem',
    },
    badge: {
      title: 'Crachá',
      none: 'O crachá identifica a pessoa no relógio compartilhado. Para quem não tem biometria facial, basta ele.',
      issuedOn: 'Emitido em {{date}}. Em caso de perda, revogue e imprima outro.',
      needsConsent:
        'O relógio compartilhado ainda não tem a biometria facial desta pessoa. Ela pode autorizar em Configurações, ou você pode refazer o cadastro.',
      print: 'Imprimir crachá',
      printAgain: 'Imprimir uma cópia',
      revoke: 'Revogar crachá',
      revokeTitle: 'Revogar este crachá?',
      revokeText: 'Todas as cópias dele deixam de valer. As marcações já feitas continuam valendo.',
      revoked: 'Crachá revogado',
    },
    consent: {
      title: 'Usar sua biometria facial no relógio compartilhado?',
      otherwise: 'Se preferir não usar, bata o ponto com o celular ou com um crachá.',
      agree: 'Concordo',
      done: 'O relógio compartilhado vai reconhecer você',
    },
  },
);
