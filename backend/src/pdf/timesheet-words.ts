import type { Translated } from '@batente/domain';

const en = {
  // The ordinance gives the document its title.
  title: 'Espelho de Ponto Eletrônico',
  draft: 'DRAFT · period not closed',
  period: (from: string, to: string): string => `${from} to ${to}`,
  issuedOn: 'Issued on',
  nobody: 'There are no working days or punches in this period.',
  fields: {
    employer: 'Employer',
    address: 'Address',
    employee: 'Employee',
    number: 'Employee no.',
    jobTitle: 'Job title',
    hiredOn: 'Hired on',
    lastDay: 'Last day',
  },
  weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  columns: {
    date: 'Day',
    shift: 'Hours (break)',
    marks: 'Punches and notes',
    expected: 'Expect.',
    duration: 'Length',
    overtime: 'Overt.',
    night: 'Night',
    missing: 'Missing',
    excused: 'Excus.',
    bank: 'Bank',
  },
  total: 'Total',
  nightNote: 'The table counts each 52 min 30 s of night work as an hour.',
  signatures: { employee: 'Employee’s signature', date: 'Date', employer: 'For the employer' },
  answers: {
    agreed: 'The employee agreed in the app on',
    disputed: 'The employee disputed it in the app on',
    paper: 'A signature on paper was recorded on',
  },
};

const pt: typeof en = {
  title: en.title,
  draft: 'PRÉVIA · período não fechado',
  period: (from, to) => `${from} a ${to}`,
  issuedOn: 'Emitido em',
  nobody: 'Não há dias de trabalho nem marcações neste período.',
  fields: {
    employer: 'Empregador',
    address: 'Endereço',
    employee: 'Funcionário',
    number: 'Matrícula',
    jobTitle: 'Cargo',
    hiredOn: 'Admissão',
    lastDay: 'Desligamento',
  },
  weekdays: ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sáb'],
  columns: {
    date: 'Dia',
    shift: 'Horário (intervalo)',
    marks: 'Marcações e ocorrências',
    expected: 'Prev.',
    duration: 'Jornada',
    overtime: 'Extras',
    night: 'Noturn.',
    missing: 'Faltas',
    excused: 'Abono',
    bank: 'Banco',
  },
  total: 'Total',
  nightNote: 'A tabela conta cada 52 min 30 s de trabalho noturno como uma hora.',
  signatures: { employee: 'Assinatura do funcionário', date: 'Data', employer: 'Pelo empregador' },
  answers: {
    agreed: 'O funcionário concordou pelo aplicativo em',
    disputed: 'O funcionário contestou pelo aplicativo em',
    paper: 'Assinatura em papel registrada em',
  },
};

export const TIMESHEET_WORDS: Translated<typeof en> = { en, pt };
