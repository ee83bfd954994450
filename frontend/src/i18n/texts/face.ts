import { defineTexts } from '../define-texts';

export const face = defineTexts(
  {
    checkTitle: 'Face Check',
    enrollmentTitle: 'Face Enrollment',
    cannotTurn: 'Can’t turn your head? Use Scan QR',
    unfinished: {
      title: 'The check was not finished',
      text: 'This does not count as an attempt. Face the light, wait for each arrow and turn your head well to that side. If you cannot turn your head, clock in by QR code.',
    },
    broken: {
      title: 'The face check could not run',
      text: 'This does not count as an attempt. Close other apps that use the camera and try again.',
    },
    mismatch: {
      title: 'The face did not match',
      text_one: 'One attempt is left. Take off any cap, mask or sunglasses.',
      text_other: '{{count}} attempts are left. Take off any cap, mask or sunglasses.',
    },
    blocked: {
      title: 'Face clock-in is blocked',
      text: 'The face did not match three times. Contact HR. You can still clock in with Scan QR.',
    },
    notEnrolled: {
      title: 'Your face is not enrolled',
      outdatedTitle: 'Your face must be enrolled again',
      askHr: 'Ask HR to enroll it. Until then, clock in with Scan QR.',
      allowed: 'HR has allowed you to enroll it on this device. It takes a few seconds.',
      enroll: 'Enroll my face',
    },
    mayEnrollAgain: 'HR has allowed you to enroll your face again.',
    noTemplate: 'Connect to the internet once, so that this device can recognise you.',
    camera: {
      deniedTitle: 'Batente needs the camera',
      why: 'The camera confirms that it is really you, and reads the site’s QR code. No photo is kept.',
      phoneSteps: 'Allow it in the settings.',
      browserSteps: 'Allow the camera for this site in your browser’s settings, and try again.',
      unavailableTitle: 'No camera was found',
      unavailable: 'Connect a camera, or use a device that has one.',
    },
    consent: {
      title: 'Before we start',
      purpose:
        'Your face confirms that it is you who clocks in. It is also compared once with your colleagues’, so that nobody enrolls for someone else.',
      stored:
        'The camera takes 3 photos and turns them into a template of numbers. The photos are discarded, and the template is stored encrypted.',
      sharedClock:
        'A shared clock at your workplace keeps an encrypted copy of your template, to recognise you with no network. It erases the copy when you leave or withdraw your consent.',
      rights:
        'A template is sensitive data under the LGPD. You can decline and clock in by QR code or badge, or withdraw your consent later in Settings, which erases it.',
      accept: 'I agree, start',
      decline: 'No, I will use QR',
    },
    differentFaces: {
      title: 'The photos did not show the same face',
      text: 'Stay alone in front of the camera, in even light, and try again.',
    },
    enrollmentFailed: 'The face was not enrolled',
    enrolled: 'Face enrolled',
    erase: {
      label: 'Withdraw consent',
      title: 'Erase the face template?',
      confirm: 'Erase',
      done: 'Face template erased',
      text: 'Only a QR code or a badge will work until the face is enrolled again. Past punches are kept.',
    },
    alerts: {
      title: 'Face alerts',
      empty: 'Nothing stands out',
      emptyText:
        'Repeated doubtful face checks, one device used by several people and two enrollments of one face show up here.',
      lookalikes: {
        title: 'Faces that look alike',
        text: 'One person may have enrolled for both. If they are not twins or close relatives, enroll each again in person.',
        item: 'Enrolled on {{date}}, and matches {{name}} by {{score}}%',
      },
      doubtful: {
        title: 'Repeated doubtful checks',
        text: 'Missed or abrupt turns, or a badge in place of the face, in the last {{days}} days. It can be a recording, or someone who needs help with the arrows.',
        item: '{{doubtfulPunches}} of {{punches}} punches',
      },
      sharedDevices: {
        title: 'Devices used by several people',
        text: 'Phones and browsers in the last {{days}} days. It can be a borrowed phone, or one person clocking in for others.',
        item: '{{people}} people on one device',
      },
      device: 'Device {{id}}',
      punchesOf_one: '{{name}}: 1 punch',
      punchesOf_other: '{{name}}: {{count}} punches',
      enrollAgain: 'Enroll again',
      dismiss: 'They are two people',
      onlyFirst: 'Only the {{shown}} that stand out most are shown.',
    },
  },
  {
    checkTitle: 'Conferência facial',
    enrollmentTitle: 'Cadastro de biometria',
    cannotTurn: 'Não consegue virar a cabeça? Use o QR code',
    unfinished: {
      title: 'A conferência não foi concluída',
      text: 'Isso não conta como tentativa. Fique de frente para a luz, espere cada seta e vire bem a cabeça para aquele lado. Se não consegue virar a cabeça, bata o ponto por QR code.',
    },
    broken: {
      title: 'Não foi possível fazer a conferência',
      text: 'Isso não conta como tentativa. Feche outros aplicativos que usam a câmera e tente de novo.',
    },
    mismatch: {
      title: 'O rosto não confere',
      text_one: 'Resta uma tentativa. Tire boné, máscara ou óculos escuros.',
      text_other: 'Restam {{count}} tentativas. Tire boné, máscara ou óculos escuros.',
    },
    blocked: {
      title: 'Biometria facial bloqueada',
      text: 'O rosto não conferiu três vezes. Procure o RH. Você ainda pode bater ponto com o QR code.',
    },
    notEnrolled: {
      title: 'Sua biometria facial não está cadastrada',
      outdatedTitle: 'Sua biometria facial precisa ser cadastrada de novo',
      askHr: 'Peça o cadastro ao RH. Até lá, bata ponto com o QR code.',
      allowed: 'O RH liberou o cadastro neste aparelho. Leva poucos segundos.',
      enroll: 'Cadastrar minha biometria',
    },
    mayEnrollAgain: 'O RH liberou um novo cadastro da sua biometria facial.',
    noTemplate: 'Conecte-se à internet uma vez para que este aparelho reconheça você.',
    camera: {
      deniedTitle: 'O Batente precisa da câmera',
      why: 'A câmera confirma que é mesmo você e lê o QR code do local. Nenhuma foto é guardada.',
      phoneSteps: 'Permita o acesso nas configurações do aparelho.',
      browserSteps: 'Permita a câmera para este site nas configurações do navegador e tente de novo.',
      unavailableTitle: 'Nenhuma câmera encontrada',
      unavailable: 'Conecte uma câmera ou use um aparelho que tenha uma.',
    },
    consent: {
      title: 'Antes de começar',
      purpose:
        'Seu rosto confirma que é você quem bate o ponto. Ele também é comparado uma vez com o dos colegas, para que ninguém se cadastre no lugar de outra pessoa.',
      stored:
        'A câmera tira 3 fotos e as transforma em um modelo numérico. As fotos são descartadas, e o modelo fica guardado com criptografia.',
      sharedClock:
        'Um relógio compartilhado no seu local de trabalho guarda uma cópia criptografada do seu modelo, para reconhecer você sem internet. Ele apaga a cópia quando você sai da empresa ou retira o consentimento.',
      rights:
        'O modelo é um dado sensível pela LGPD. Você pode recusar e bater ponto por QR code ou crachá, ou retirar o consentimento depois em Configurações, o que apaga o modelo.',
      accept: 'Concordo, começar',
      decline: 'Não, vou usar o QR code',
    },
    differentFaces: {
      title: 'As fotos não mostram o mesmo rosto',
      text: 'Fique só você diante da câmera, com luz uniforme, e tente de novo.',
    },
    enrollmentFailed: 'A biometria facial não foi cadastrada',
    enrolled: 'Biometria facial cadastrada',
    erase: {
      label: 'Retirar consentimento',
      title: 'Apagar a biometria facial?',
      confirm: 'Apagar',
      done: 'Biometria facial apagada',
      text: 'Só será possível bater ponto por QR code ou crachá até um novo cadastro. As marcações anteriores ficam guardadas.',
    },
    alerts: {
      title: 'Alertas de biometria',
      empty: 'Nada fora do comum',
      emptyText:
        'Aqui aparecem conferências faciais duvidosas repetidas, um aparelho usado por várias pessoas e dois cadastros do mesmo rosto.',
      lookalikes: {
        title: 'Rostos muito parecidos',
        text: 'Uma só pessoa pode ter feito os dois cadastros. Se não forem gêmeos ou parentes próximos, cadastre cada um de novo, pessoalmente.',
        item: 'Cadastro de {{date}}, com {{score}}% de semelhança com {{name}}',
      },
      doubtful: {
        title: 'Conferências duvidosas repetidas',
        text: 'Giros errados ou bruscos, ou crachá no lugar do rosto, nos últimos {{days}} dias. Pode ser uma gravação, ou alguém que precisa de ajuda com as setas.',
        item: '{{doubtfulPunches}} de {{punches}} marcações',
      },
      sharedDevices: {
        title: 'Aparelhos usados por várias pessoas',
        text: 'Celulares e navegadores nos últimos {{days}} dias. Pode ser um celular emprestado, ou alguém batendo o ponto pelos outros.',
        item: '{{people}} pessoas no mesmo aparelho',
      },
      device: 'Aparelho {{id}}',
      punchesOf_one: '{{name}}: 1 marcação',
      punchesOf_other: '{{name}}: {{count}} marcações',
      enrollAgain: 'Cadastrar de novo',
      dismiss: 'São duas pessoas',
      onlyFirst: 'Só aparecem os {{shown}} casos que mais se destacam.',
    },
  },
);
