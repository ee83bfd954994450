import { defineTexts } from '../define-texts';

export const payroll = defineTexts(
  {
    title: 'Payroll file',
    intro_one:
      'The hours and days of one person, by employee number and event. Payroll works out the amounts.',
    intro_other:
      'The hours and days of {{count}} people, by employee number and event. Payroll works out the amounts.',
    file: 'File',
    format: 'Format',
    formats: { xlsx: 'Excel', csv: 'CSV', dominio: 'Domínio' },
    hours: 'An hour and a half is written as',
    hourFormats: { decimal: '1.5 (decimal)', clock: '1:30 (hours and minutes)' },
    events: 'Events of this period',
    codesHint: 'If your accountant has a code for each event, type it here. It is kept for the next months.',
    code: 'Code',
    optional: 'Optional',
    days_one: '1 day',
    days_other: '{{count}} days',
    people_one: '1 person',
    people_other: '{{count}} people',
    download: 'Download',
    saveAndDownload: 'Save and download',
    empty: 'This period has nothing for payroll',
    emptyText: 'Nobody has hours, absences or leave in it.',
    dominio: {
      untried:
        'This layout has not been tried in Domínio. The first time, have your accountant check one employee, and choose the same way of writing hours when importing.',
      unnumbered_one: 'One person needs an employee number',
      unnumbered_other: '{{count}} people need an employee number',
      unnumberedText: 'Under Employees, give each their number in Domínio, in digits: {{names}}',
      companyCode: 'Company code',
      eventDigits: 'Width of an event’s code',
      digits: '{{digits}} digits',
      codesHint: 'Type each event’s code in Domínio. An optional event with no code is left out of the file.',
    },
  },
  {
    title: 'Arquivo para a folha',
    intro_one:
      'As horas e os dias de uma pessoa, por matrícula e evento. Os valores são calculados na folha.',
    intro_other:
      'As horas e os dias de {{count}} pessoas, por matrícula e evento. Os valores são calculados na folha.',
    file: 'Arquivo',
    format: 'Formato',
    formats: { xlsx: 'Excel', csv: 'CSV', dominio: 'Domínio' },
    hours: 'Uma hora e meia é escrita como',
    hourFormats: { decimal: '1,5 (decimal)', clock: '1:30 (horas e minutos)' },
    events: 'Eventos do período',
    codesHint:
      'Se a contabilidade usa um código (rubrica) para cada evento, informe aqui. Ele fica guardado para os próximos meses.',
    code: 'Código',
    optional: 'Opcional',
    days_one: '1 dia',
    days_other: '{{count}} dias',
    people_one: '1 pessoa',
    people_other: '{{count}} pessoas',
    download: 'Baixar',
    saveAndDownload: 'Salvar e baixar',
    empty: 'Este período não tem nada para a folha',
    emptyText: 'Ninguém tem horas, faltas ou afastamentos nele.',
    dominio: {
      untried:
        'Este leiaute não foi testado no Domínio. Na primeira vez, peça à contabilidade que confira um funcionário e escolha o mesmo formato de horas ao importar.',
      unnumbered_one: 'Uma pessoa precisa de matrícula',
      unnumbered_other: '{{count}} pessoas precisam de matrícula',
      unnumberedText:
        'Em Funcionários, informe a matrícula de cada uma no Domínio, só com números: {{names}}',
      companyCode: 'Código da empresa',
      eventDigits: 'Tamanho do código da rubrica',
      digits: '{{digits}} dígitos',
      codesHint:
        'Informe a rubrica de cada evento no Domínio. Um evento opcional sem código fica fora do arquivo.',
    },
  },
);
