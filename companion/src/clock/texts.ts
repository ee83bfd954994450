import { use } from 'react';
import { LanguageContext } from '../texts';

const en = {
  showBadge: 'Show your badge to the camera',
  orType: 'No badge? Type your number.',
  number: 'Employee number or CPF',
  numberMissing: 'Type your employee number or CPF.',
  next: 'Continue',
  usePhone: 'Use my phone',
  cancel: 'Cancel',
  close: 'Close',
  tryAgain: 'Try again',
  skipFace: 'Use the badge alone',
  cannotTurn: 'Can’t turn your head? Use your badge.',
  hello: (name: string): string => `Hello, ${name}!`,
  recorded: 'Punch recorded',
  pending: 'pending sync',
  refused: 'The punch was rejected',
  tellHr: 'Tell HR, who can see it.',
  recordAnother: 'Record another punch',
  repeat: { title: 'You have just clocked in', text: 'That punch stands, and no second one was made.' },
  mismatch: 'The face did not match',
  attemptsLeft: (count: number): string =>
    `${count === 1 ? 'One attempt is' : `${count} attempts are`} left. Take off any cap, mask or sunglasses.`,
  unfinished: {
    title: 'The check was not finished',
    text: 'No punch was made. Wait for each arrow and turn your head well to that side.',
  },
  broken: {
    title: 'The face check could not run',
    text: 'No punch was made. This does not count as an attempt.',
  },
  unknownBadge: {
    title: 'This badge does not work here',
    text: 'No punch was made. It was revoked or is for another site. Type your number, or contact HR.',
  },
  unknownNumber: {
    title: 'Nobody at this site has this number',
    text: 'Check it and type it again, or show your badge.',
  },
  ambiguousNumber: {
    title: 'More than one person has a number like this',
    text: 'Type it exactly, with its zeros and letters, or type your CPF.',
  },
  needsBadge: {
    title: 'Show your badge',
    text: 'This clock does not have your face, so it needs your badge. If you have none, ask HR.',
  },
  blocked: {
    title: 'Face clock-in is blocked',
    text: 'The face did not match three times, and no punch was made. Show your badge to clock in, and contact HR.',
  },
  notSaved: { title: 'The punch was not saved', text: 'Try again. If it fails again, tell HR the time.' },
  noCamera: {
    title: 'The camera is not available',
    text: 'Allow the camera for Batente QR in the settings of this device or browser, and close other apps that use it.',
  },
  offline: 'No connection. Punches are kept on this device.',
  waiting: (count: number): string =>
    count === 1 ? '1 punch waits to be sent.' : `${count} punches wait to be sent.`,
  handingIn: 'Keep this device on and connected until it has sent them to HR.',
  needsClockMode:
    'Do not erase this device’s data. If this notice stays, ask HR to turn on its shared clock.',
  stranded: (count: number): string =>
    `This device still holds ${count === 1 ? 'a punch' : `${count} punches`} of another company`,
  strandedAdvice: 'Do not erase its data. Ask HR to pair it with that company again, as a shared clock.',
};

const pt: typeof en = {
  showBadge: 'Mostre seu crachá para a câmera',
  orType: 'Sem crachá? Digite sua matrícula.',
  number: 'Matrícula ou CPF',
  numberMissing: 'Digite sua matrícula ou seu CPF.',
  next: 'Continuar',
  usePhone: 'Usar meu celular',
  cancel: 'Cancelar',
  close: 'Fechar',
  tryAgain: 'Tentar de novo',
  skipFace: 'Usar só o crachá',
  cannotTurn: 'Não consegue virar a cabeça? Use o crachá.',
  hello: (name) => `Olá, ${name}!`,
  recorded: 'Ponto registrado',
  pending: 'envio pendente',
  refused: 'A marcação foi recusada',
  tellHr: 'Avise o RH, que consegue vê-la.',
  recordAnother: 'Fazer outra marcação',
  repeat: {
    title: 'Você acabou de bater o ponto',
    text: 'Aquela marcação continua valendo, e não foi feita outra.',
  },
  mismatch: 'O rosto não confere',
  attemptsLeft: (count) =>
    `${count === 1 ? 'Resta uma tentativa' : `Restam ${count} tentativas`}. Tire boné, máscara ou óculos escuros.`,
  unfinished: {
    title: 'A conferência não foi concluída',
    text: 'Nenhuma marcação foi feita. Espere cada seta e vire bem a cabeça para aquele lado.',
  },
  broken: {
    title: 'Não foi possível fazer a conferência',
    text: 'Nenhuma marcação foi feita. Isso não conta como tentativa.',
  },
  unknownBadge: {
    title: 'Este crachá não vale aqui',
    text: 'Nenhuma marcação foi feita. Ele foi revogado ou é de outro local. Digite sua matrícula ou procure o RH.',
  },
  unknownNumber: {
    title: 'Ninguém deste local tem esse número',
    text: 'Confira e digite de novo, ou mostre seu crachá.',
  },
  ambiguousNumber: {
    title: 'Mais de uma pessoa tem um número parecido',
    text: 'Digite a matrícula exata, com zeros e letras, ou digite seu CPF.',
  },
  needsBadge: {
    title: 'Mostre seu crachá',
    text: 'Este relógio não tem sua biometria facial, por isso precisa do crachá. Se você não tem um, peça ao RH.',
  },
  blocked: {
    title: 'Biometria facial bloqueada',
    text: 'O rosto não conferiu três vezes, e nenhuma marcação foi feita. Mostre o crachá para bater o ponto e procure o RH.',
  },
  notSaved: {
    title: 'A marcação não foi salva',
    text: 'Tente de novo. Se falhar outra vez, informe o horário ao RH.',
  },
  noCamera: {
    title: 'A câmera não está disponível',
    text: 'Permita a câmera para o Batente QR nas configurações do aparelho ou do navegador, e feche outros aplicativos que a usam.',
  },
  offline: 'Sem conexão. As marcações ficam guardadas neste aparelho.',
  waiting: (count) => (count === 1 ? '1 marcação aguarda envio.' : `${count} marcações aguardam envio.`),
  handingIn: 'Mantenha este aparelho ligado e conectado até que ele as envie ao RH.',
  needsClockMode:
    'Não apague os dados deste aparelho. Se este aviso continuar, peça ao RH para ativar o relógio compartilhado.',
  stranded: (count) =>
    `Este aparelho ainda guarda ${count === 1 ? 'uma marcação' : `${count} marcações`} de outra empresa`,
  strandedAdvice:
    'Não apague os dados dele. Peça ao RH para pareá-lo de novo com aquela empresa, como relógio compartilhado.',
};

export const useClockTexts = (): typeof en => ({ en, pt })[use(LanguageContext)];
