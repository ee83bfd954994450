import { defineTexts } from '../define-texts';

export const timeline = defineTexts(
  {
    title: 'Timeline',
    statuses: {
      ok: 'on time',
      late: 'late {{time}}',
      absent: 'absent',
      justified: 'justified',
      off: 'day off',
    },
    holiday: 'holiday: {{name}}',
    incomplete: 'incomplete',
    importedTotals: 'imported totals',
    scheduled: 'Scheduled {{start}}–{{end}}',
    unread: 'Totals appear once you are online',
    worked: '{{time}} worked',
    totals: {
      title: 'Totals of the period',
      worked: 'Worked',
      late: 'Lateness',
      absences: 'Absences',
      incomplete: 'Incomplete days',
    },
    marks: {
      entry: 'Entry',
      exit: 'Exit',
      repeat: 'Repeated, not counted',
      disregarded: 'Disregarded',
      added: 'added',
    },
    empty: {
      title: 'No days to show',
      text: 'This period falls outside the time of employment. Choose other dates.',
      noNumber: 'This person has no PIS or CPF, so they do not clock in.',
    },
    nobody: {
      title: 'Whose days do you want to see?',
      text: 'The timeline shows one person’s punches, lateness, absences and justifications.',
      action: 'Choose an employee',
    },
    day: {
      title: 'Day Detail',
      shift: 'Scheduled',
      deductedBreak: 'Break deducted',
      excusedLateness: 'Excused lateness',
      punches: 'Punches',
      noPunches: 'No punches on this day.',
      incomplete:
        'A punch is missing, so some hours are not counted. A justification can add the forgotten time.',
    },
  },
  {
    title: 'Linha do tempo',
    statuses: {
      ok: 'no horário',
      late: 'atraso de {{time}}',
      absent: 'falta',
      justified: 'justificado',
      off: 'folga',
    },
    holiday: 'feriado: {{name}}',
    incomplete: 'incompleto',
    importedTotals: 'totais importados',
    scheduled: 'Jornada prevista {{start}}–{{end}}',
    unread: 'Os totais aparecem com conexão',
    worked: 'Total {{time}}',
    totals: {
      title: 'Totais do período',
      worked: 'Trabalhado',
      late: 'Atrasos',
      absences: 'Faltas',
      incomplete: 'Dias incompletos',
    },
    marks: {
      entry: 'Entrada',
      exit: 'Saída',
      repeat: 'Repetida, não conta',
      disregarded: 'Desconsiderada',
      added: 'incluída',
    },
    empty: {
      title: 'Nenhum dia para mostrar',
      text: 'Este período fica fora do vínculo com a empresa. Escolha outras datas.',
      noNumber: 'Esta pessoa não tem PIS nem CPF, por isso não bate ponto.',
    },
    nobody: {
      title: 'De quem você quer ver os dias?',
      text: 'A linha do tempo mostra as marcações, os atrasos, as faltas e as justificativas de uma pessoa.',
      action: 'Escolher funcionário',
    },
    day: {
      title: 'Detalhes do dia',
      shift: 'Jornada prevista',
      deductedBreak: 'Intervalo descontado',
      excusedLateness: 'Atraso abonado',
      punches: 'Marcações',
      noPunches: 'Nenhuma marcação neste dia.',
      incomplete:
        'Falta uma marcação, e parte das horas não foi contada. Uma justificativa pode incluir o horário esquecido.',
    },
  },
);
