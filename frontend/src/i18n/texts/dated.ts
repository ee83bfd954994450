import { defineTexts } from '../define-texts';

export const dated = defineTexts(
  {
    effectiveOn: 'Changes start on',
    effectiveOnHint: 'Earlier days stay as they were, and later changes still stand.',
    from: 'From {{date}}',
    fromStart: 'From the start',
    inForce: 'In force',
    planned: 'Planned',
    impact: {
      title: 'Change days that have ended?',
      text_one:
        'This alters the plan of 1 ended day, {{date}}, for {{people}}. Its hours are worked out again.',
      text_other:
        'This alters the plan of {{count}} ended days since {{date}}, for {{people}}. Their hours are worked out again.',
      people_one: '1 person',
      people_other: '{{count}} people',
      confirm: 'Save anyway',
    },
    versions: {
      title: 'Versions',
      correct: 'Correct',
      remove: 'Remove',
      removeTitle: 'Remove the version of {{date}}?',
      removeText: 'The version before it then goes on in its place.',
      correctingFirst: 'You are correcting the first version, which covers every day before the next one.',
      fromToday: 'Change from today instead',
    },
  },
  {
    effectiveOn: 'As mudanças começam em',
    effectiveOnHint: 'Os dias anteriores ficam como estavam, e as mudanças posteriores continuam valendo.',
    from: 'A partir de {{date}}',
    fromStart: 'Desde o início',
    inForce: 'Em vigor',
    planned: 'Programada',
    impact: {
      title: 'Alterar dias já encerrados?',
      text_one:
        'Isto altera o previsto de 1 dia encerrado, {{date}}, para {{people}}. As horas serão recalculadas.',
      text_other:
        'Isto altera o previsto de {{count}} dias encerrados desde {{date}}, para {{people}}. As horas serão recalculadas.',
      people_one: '1 pessoa',
      people_other: '{{count}} pessoas',
      confirm: 'Salvar mesmo assim',
    },
    versions: {
      title: 'Versões',
      correct: 'Corrigir',
      remove: 'Remover',
      removeTitle: 'Remover a versão de {{date}}?',
      removeText: 'A versão anterior passa a valer no lugar dela.',
      correctingFirst:
        'Você está corrigindo a primeira versão, que vale para todos os dias antes da seguinte.',
      fromToday: 'Mudar só a partir de hoje',
    },
  },
);
