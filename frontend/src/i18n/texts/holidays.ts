import { defineTexts } from '../define-texts';

export const holidays = defineTexts(
  {
    title: 'Holidays',
    intro:
      'A holiday is a day off, except on schedules that work holidays. Add your state’s and city’s, and Carnival or Corpus Christi if you close on them.',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    national: 'National holiday',
    everyone: 'Whole company',
    someSites: 'Some sites',
    empty: 'No holidays in this year',
    add: 'Add holiday',
    name: 'Name',
    date: 'Date',
    sites: 'Sites',
    sitesHint:
      'With none chosen, it is for the whole company. Otherwise it is for the employees assigned to one of them.',
    delete: 'Delete {{name}}',
    deleteTitle: 'Delete {{name}}?',
    deleteQuestion: 'It becomes a working day again, on which having no punch is an absence.',
    deleted: 'Holiday deleted',
  },
  {
    title: 'Feriados',
    intro:
      'Feriado é dia de folga, exceto nas escalas com trabalho em feriados. Inclua os do seu estado e da sua cidade, e o Carnaval ou Corpus Christi se a empresa fechar.',
    previousYear: 'Ano anterior',
    nextYear: 'Próximo ano',
    national: 'Feriado nacional',
    everyone: 'Toda a empresa',
    someSites: 'Alguns locais',
    empty: 'Nenhum feriado neste ano',
    add: 'Adicionar feriado',
    name: 'Nome',
    date: 'Data',
    sites: 'Locais',
    sitesHint:
      'Sem nenhum escolhido, vale para toda a empresa. Senão, vale para os funcionários ligados a um deles.',
    delete: 'Excluir {{name}}',
    deleteTitle: 'Excluir {{name}}?',
    deleteQuestion: 'Ele volta a ser dia de trabalho, e ficar sem marcação conta como falta.',
    deleted: 'Feriado excluído',
  },
);
