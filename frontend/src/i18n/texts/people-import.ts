import { defineTexts } from '../define-texts';

export const peopleImport = defineTexts(
  {
    title: 'Import employees',
    open: 'Import a spreadsheet',
    openShort: 'Import',
    intro:
      'Send the list that you already have, from payroll, your accountant or a wall clock. You see what it would change before anything is saved.',
    choose: 'Choose a spreadsheet',
    limits: 'XLSX or CSV, up to 20,000 rows and 10 MB.',
    sending: 'Sending {{name}}',
    reading: 'Reading {{name}}',
    how: {
      title: 'How it is read',
      needed: 'Someone new needs a name, and a CPF or a PIS. An e-mail is optional.',
      matched: 'People who are already here are found by CPF, PIS or number. A blank cell erases nothing.',
      named: 'Schedules, sites, teams and establishments are found by name, so add them first.',
    },
    template: {
      title: 'No list yet?',
      text: 'The template has every column, and the people who are already here. Fill it in and send it back.',
      download: 'Download the template',
    },
    nothingSaved: 'Nothing is saved until you confirm.',
    counts: {
      added_one: 'New',
      added_other: 'New',
      updated: 'Changed',
      unchanged: 'Unchanged',
      errors: 'With errors',
    },
    number: '{{value, number}}',
    otherSheets: 'Only one sheet was read. Save these as files of their own to import them too: {{names}}.',
    noIdentifier:
      'No column was recognised as the CPF, the PIS or the employee number. Choose it under Columns.',
    columns: {
      title: 'Columns',
      untitled: 'Column {{number}}',
      ignored: 'Not imported: {{titles}}',
      ignore: 'Do not import',
      change: 'Change the columns',
      samples: 'Such as {{samples}}',
      blank: 'Blank',
    },
    errors: {
      title: 'Rows with errors',
      hint: 'These rows are left out. Correct them and send the file again: nobody is added twice.',
    },
    additions: 'New employees',
    updates: 'Changes',
    row: 'Row {{row}}',
    blank: 'blank',
    invite_one: 'E-mail an invitation to {{count}} person',
    invite_other: 'E-mail invitations to {{count, number}} people',
    inviteHint: 'They can sign in with their e-mail even without one.',
    commit_one: 'Import {{count}} person',
    commit_other: 'Import {{count, number}} people',
    nothingToSave: 'There is nothing to add or change.',
    another: 'Choose another file',
    done: {
      title: 'Imported',
      text: 'The people are in the list of employees.',
      startText:
        'Lateness and absences count from {{date}}. To change that date, select the people in Employees.',
      open: 'See employees',
    },
    next: {
      title: 'Next, give them a way to clock in',
      sharedClock: 'At the entrance: in Sites, pair a tablet as a shared clock and print the badges.',
      ownPhone:
        'On their own phones: select them in Employees, and allow face enrollment under Other changes.',
    },
    withoutEmail_one: '{{count}} person has no e-mail',
    withoutEmail_other: '{{count, number}} people have no e-mail',
    withoutEmailText:
      'To use the app on their own phone, each needs an activation code. A shared clock needs none.',
  },
  {
    title: 'Importar funcionários',
    open: 'Importar planilha',
    openShort: 'Importar',
    intro:
      'Envie a lista que você já tem, da folha, do contador ou do relógio de ponto. Você confere o que muda antes de salvar.',
    choose: 'Escolher planilha',
    limits: 'XLSX ou CSV, até 20.000 linhas e 10 MB.',
    sending: 'Enviando {{name}}',
    reading: 'Lendo {{name}}',
    how: {
      title: 'Como a planilha é lida',
      needed: 'Um novo funcionário precisa de nome e de CPF ou PIS. O e-mail é opcional.',
      matched:
        'Quem já tem cadastro é localizado por CPF, PIS ou matrícula. Célula em branco não apaga nada.',
      named: 'Escalas, locais, equipes e estabelecimentos são localizados pelo nome; cadastre-os antes.',
    },
    template: {
      title: 'Ainda não tem uma lista?',
      text: 'O modelo traz todas as colunas e quem já tem cadastro. Preencha e envie de volta.',
      download: 'Baixar o modelo',
    },
    nothingSaved: 'Nada é salvo até você confirmar.',
    counts: {
      added_one: 'Novo cadastro',
      added_other: 'Novos cadastros',
      updated: 'Com alteração',
      unchanged: 'Sem alteração',
      errors: 'Com erro',
    },
    number: '{{value, number}}',
    otherSheets: 'Só uma aba foi lida. Para importar estas também, salve cada uma em um arquivo: {{names}}.',
    noIdentifier: 'Nenhuma coluna foi reconhecida como CPF, PIS ou matrícula. Indique qual é em Colunas.',
    columns: {
      title: 'Colunas',
      untitled: 'Coluna {{number}}',
      ignored: 'Fora da importação: {{titles}}',
      ignore: 'Não importar',
      change: 'Ajustar as colunas',
      samples: 'Ex.: {{samples}}',
      blank: 'Em branco',
    },
    errors: {
      title: 'Linhas com erro',
      hint: 'Estas linhas ficam de fora. Corrija e envie o arquivo de novo: ninguém é cadastrado duas vezes.',
    },
    additions: 'Novos funcionários',
    updates: 'Alterações',
    row: 'Linha {{row}}',
    blank: 'em branco',
    invite_one: 'Enviar convite por e-mail a {{count}} pessoa',
    invite_other: 'Enviar convite por e-mail a {{count, number}} pessoas',
    inviteHint: 'Mesmo sem convite, é possível entrar com o e-mail.',
    commit_one: 'Importar {{count}} pessoa',
    commit_other: 'Importar {{count, number}} pessoas',
    nothingToSave: 'Não há nada a cadastrar nem a alterar.',
    another: 'Escolher outro arquivo',
    done: {
      title: 'Importação concluída',
      text: 'As pessoas já estão na lista de funcionários.',
      startText:
        'Atrasos e faltas são apurados a partir de {{date}}. Para alterar essa data, selecione as pessoas em Funcionários.',
      open: 'Ver funcionários',
    },
    next: {
      title: 'Agora, defina como vão bater ponto',
      sharedClock: 'Na entrada: em Locais, pareie um tablet como relógio compartilhado e imprima os crachás.',
      ownPhone:
        'No próprio celular: selecione as pessoas em Funcionários e, em Outras alterações, permita o cadastro da biometria facial.',
    },
    withoutEmail_one: '{{count}} pessoa não tem e-mail',
    withoutEmail_other: '{{count, number}} pessoas não têm e-mail',
    withoutEmailText:
      'Para usar o aplicativo no próprio celular, é preciso um código de ativação. O relógio compartilhado dispensa o código.',
  },
);
