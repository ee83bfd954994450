import { defineTexts } from '../define-texts';

export const identity = defineTexts(
  {
    legalName: 'Legal name',
    ownEmail: {
      why: 'You sign in with this address. To change it, first get a code at {{email}}.',
      sent: 'A six-digit code is on its way to {{email}}. If none arrives, check the address.',
      send: 'Send code',
      sendAgain: 'Send it again',
      code: 'Code sent to the new address',
    },
    takenBy: {
      archived: 'This {{field}} belongs to {{name}}, an archived candidate.',
      candidate: 'This {{field}} belongs to {{name}}, who is a candidate.',
      employee: 'This {{field}} belongs to {{name}}, who works here.',
      formerEmployee: 'This {{field}} belongs to {{name}}, who used to work here.',
      actions: {
        archived: 'Restore and hire',
        candidate: 'Hire',
        employee: 'Open their record',
        formerEmployee: 'Open their record to rehire',
      },
    },
  },
  {
    legalName: 'Nome civil',
    ownEmail: {
      why: 'Você entra com este endereço. Para trocá-lo, receba antes um código em {{email}}.',
      sent: 'Um código de seis dígitos está a caminho de {{email}}. Se não chegar, confira o endereço.',
      send: 'Enviar código',
      sendAgain: 'Enviar de novo',
      code: 'Código enviado ao novo endereço',
    },
    takenBy: {
      archived: 'Este {{field}} é de {{name}}, que está entre os candidatos arquivados.',
      candidate: 'Este {{field}} é de {{name}}, que está entre os candidatos.',
      employee: 'Este {{field}} é de {{name}}, que trabalha na empresa.',
      formerEmployee: 'Este {{field}} é de {{name}}, que já trabalhou na empresa.',
      actions: {
        archived: 'Restaurar e contratar',
        candidate: 'Contratar',
        employee: 'Abrir o cadastro',
        formerEmployee: 'Abrir o cadastro para readmitir',
      },
    },
  },
);
