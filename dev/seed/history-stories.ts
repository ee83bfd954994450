import type { LeaveKind, NewJustification } from '@batente/domain';

/** Something out of the ordinary on some of an employee's shifts. */
export interface Story {
  /** A position among the demo's employees. */
  employee: number;
  /** 1 is their last shift that has ended. */
  shiftsAgo: number[];
  what: 'absent' | 'late' | 'forgotExit' | 'strayPunch' | 'away' | 'powerCut';
  justification?: Pick<NewJustification, 'reason' | 'text'> & { certificate?: boolean };
  decision?: { state: 'approved' | 'rejected'; comment: string };
  /** It ends with the last of the shifts, or that many days from today. */
  leave?: { kind: LeaveKind; daysLeft?: number };
}

const approved = (comment = ''): Story['decision'] => ({ state: 'approved', comment });

export const STORIES: Story[] = [
  { employee: 0, shiftsAgo: [1], what: 'late' },
  { employee: 0, shiftsAgo: [2], what: 'absent' },
  { employee: 0, shiftsAgo: [3], what: 'forgotExit' },
  {
    employee: 0,
    shiftsAgo: [9],
    what: 'forgotExit',
    justification: { reason: 'other', text: 'Saí com pressa e esqueci de bater a saída.' },
    decision: approved(),
  },
  {
    employee: 0,
    shiftsAgo: [14],
    what: 'late',
    justification: { reason: 'personal', text: 'Trânsito na Avenida Rebouças.' },
    decision: {
      state: 'rejected',
      comment: 'Trânsito comum não é abonado. Avise a equipe quando for atrasar.',
    },
  },
  {
    employee: 0,
    shiftsAgo: [23, 22],
    what: 'absent',
    justification: { reason: 'medical', text: 'Dois dias de repouso, atestado em anexo.', certificate: true },
    decision: approved('Melhoras!'),
  },
  {
    employee: 1,
    shiftsAgo: [2, 1],
    what: 'absent',
    justification: {
      reason: 'medical',
      text: 'Fui ao pronto atendimento e recebi dois dias.',
      certificate: true,
    },
  },
  {
    employee: 2,
    shiftsAgo: [1],
    what: 'forgotExit',
    justification: { reason: 'other', text: 'O celular ficou sem bateria no fim do dia.' },
  },
  { employee: 3, shiftsAgo: [0, 4, 7], what: 'late' },
  {
    employee: 4,
    shiftsAgo: [3],
    what: 'away',
    justification: { reason: 'work_outside', text: 'Passei o dia na visita ao fornecedor de farinha.' },
    decision: approved(),
  },
  {
    employee: 5,
    shiftsAgo: [6],
    what: 'absent',
    justification: { reason: 'personal', text: 'Precisei resolver um assunto no cartório.' },
    decision: { state: 'rejected', comment: 'Envie de novo com a declaração de comparecimento.' },
  },
  {
    employee: 6,
    shiftsAgo: [5],
    what: 'strayPunch',
    justification: { reason: 'other', text: 'Bati o ponto sem querer ao mostrar o aplicativo a um colega.' },
    decision: approved(),
  },
  {
    employee: 7,
    shiftsAgo: [2],
    what: 'late',
    justification: { reason: 'personal', text: 'O trem ficou parado quarenta minutos no Brás.' },
  },
  { employee: 8, shiftsAgo: [4], what: 'forgotExit' },
  { employee: 9, shiftsAgo: [28], what: 'absent' },
  { employee: 10, shiftsAgo: [0], what: 'away' },
  {
    employee: 11,
    shiftsAgo: [19, 18, 17],
    what: 'absent',
    justification: { reason: 'personal', text: 'Licença de casamento.' },
    decision: approved('Parabéns!'),
  },
  {
    employee: 10,
    shiftsAgo: [27, 26, 25, 24, 23, 22, 21, 20, 19, 18, 17],
    what: 'absent',
    leave: { kind: 'vacation' },
  },
  { employee: 12, shiftsAgo: [2, 1, 0], what: 'absent', leave: { kind: 'vacation', daysLeft: 15 } },
  { employee: 18, shiftsAgo: [4, 3], what: 'absent', leave: { kind: 'sick' } },
  ...[3, 5, 6, 9].map((employee): Story => ({ employee, shiftsAgo: [11], what: 'powerCut' })),
];
