import type { Translated } from '../language.ts';

export const TRAITS = [
  'openness',
  'conscientiousness',
  'extraversion',
  'agreeableness',
  'stability',
] as const;
export type Trait = (typeof TRAITS)[number];

/** Stored with each result. Raise it when a statement changes its meaning, place or direction. */
export const QUESTIONNAIRE_VERSION = 1;

export const ANSWER_SCALE = [1, 2, 3, 4, 5] as const;

/** Both wordings sit beside one key, so that a translation cannot score differently. */
interface Statement extends Translated {
  trait: Trait;
  reversed: boolean;
}

const direct = (trait: Trait, en: string, pt: string): Statement => ({ trait, reversed: false, en, pt });
const reversed = (trait: Trait, en: string, pt: string): Statement => ({ trait, reversed: true, en, pt });

export const STATEMENTS: readonly Statement[] = [
  direct(
    'openness',
    'I like trying new ways of doing my work.',
    'Gosto de testar jeitos novos de fazer o meu trabalho.',
  ),
  direct('conscientiousness', 'I plan my tasks before I start.', 'Planejo minhas tarefas antes de começar.'),
  reversed(
    'extraversion',
    'In meetings, I listen more than I speak.',
    'Em reuniões, escuto mais do que falo.',
  ),
  direct(
    'agreeableness',
    'I stop what I am doing to help a colleague.',
    'Paro o que estou fazendo para ajudar um colega.',
  ),
  reversed('stability', 'Tight deadlines make me tense.', 'Prazos apertados me tiram a tranquilidade.'),

  reversed('openness', 'I prefer tasks that I already know well.', 'Prefiro tarefas que já conheço bem.'),
  direct(
    'conscientiousness',
    'I check my work before I hand it in.',
    'Confiro meu trabalho antes de entregar.',
  ),
  direct(
    'extraversion',
    'I easily start a conversation with someone new.',
    'Puxo conversa facilmente com quem não conheço.',
  ),
  reversed(
    'agreeableness',
    'In a disagreement, I find it hard to give way.',
    'Em uma discussão, acho difícil ceder.',
  ),
  direct('stability', 'I stay calm when something goes wrong.', 'Mantenho a calma quando algo dá errado.'),

  direct(
    'openness',
    'I am curious about how other teams work.',
    'Tenho curiosidade de saber como outras áreas trabalham.',
  ),
  reversed(
    'conscientiousness',
    'I tend to leave dull tasks to the last minute.',
    'Costumo deixar as tarefas chatas para a última hora.',
  ),
  reversed('extraversion', 'I do my best work with nobody around.', 'Trabalho melhor sem ninguém por perto.'),
  direct(
    'agreeableness',
    'I try to see the other side before I answer.',
    'Procuro entender o outro lado antes de responder.',
  ),
  direct(
    'stability',
    'I bounce back quickly after a hard day.',
    'Eu me recupero rápido depois de um dia difícil.',
  ),

  reversed(
    'openness',
    'If a method works, I see no reason to change it.',
    'Se um método funciona, não vejo motivo para mudar.',
  ),
  reversed(
    'conscientiousness',
    'My work things often end up in a mess.',
    'Minhas coisas de trabalho costumam ficar bagunçadas.',
  ),
  direct('extraversion', 'A day full of people gives me energy.', 'Um dia cheio de gente me dá energia.'),
  reversed(
    'agreeableness',
    'I say what I think, even if it upsets someone.',
    'Falo o que penso, mesmo que alguém se chateie.',
  ),
  reversed(
    'stability',
    'Criticism stays on my mind for a long time.',
    'Uma crítica fica na minha cabeça por muito tempo.',
  ),

  direct(
    'openness',
    'I often come up with ideas to improve things.',
    'Costumo ter ideias para melhorar as coisas.',
  ),
  direct(
    'conscientiousness',
    'I meet deadlines without being reminded.',
    'Cumpro prazos sem que precisem me lembrar.',
  ),
  direct(
    'extraversion',
    'I feel at ease speaking in front of a group.',
    'Fico à vontade para falar na frente de um grupo.',
  ),
  reversed(
    'agreeableness',
    'Competing motivates me more than cooperating.',
    'Competir me motiva mais do que colaborar.',
  ),
  reversed(
    'stability',
    'I worry about things that might go wrong at work.',
    'Eu me preocupo com o que pode dar errado no trabalho.',
  ),

  reversed(
    'openness',
    'I only learn a new tool when I have to.',
    'Só aprendo uma ferramenta nova quando é preciso.',
  ),
  reversed(
    'conscientiousness',
    'I start new tasks and leave others unfinished.',
    'Começo tarefas novas e deixo outras pela metade.',
  ),
  reversed(
    'extraversion',
    'It takes me a while to open up in a new team.',
    'Demoro um pouco para me soltar em uma equipe nova.',
  ),
  direct(
    'agreeableness',
    'I assume that my colleagues mean well.',
    'Parto do princípio de que meus colegas têm boa intenção.',
  ),
  direct('stability', 'I think clearly under pressure.', 'Penso com clareza sob pressão.'),

  reversed(
    'openness',
    'I lose interest in ideas with no immediate use.',
    'Perco o interesse por ideias sem uso imediato.',
  ),
  direct(
    'conscientiousness',
    'I follow the agreed steps even when nobody checks.',
    'Sigo as etapas combinadas mesmo quando ninguém confere.',
  ),
  direct(
    'extraversion',
    'In group work, I tend to take the lead.',
    'Em trabalhos de grupo, costumo tomar a frente.',
  ),
  reversed(
    'agreeableness',
    'I have little patience with other people’s mistakes.',
    'Tenho pouca paciência com os erros dos outros.',
  ),
  reversed(
    'stability',
    'A small setback can spoil my day.',
    'Um pequeno contratempo pode estragar o meu dia.',
  ),

  direct(
    'openness',
    'I enjoy problems that have no ready answer.',
    'Gosto de problemas que não têm resposta pronta.',
  ),
  reversed(
    'conscientiousness',
    'Small details often slip past me.',
    'Pequenos detalhes costumam me escapar.',
  ),
  reversed('extraversion', 'I prefer to work behind the scenes.', 'Prefiro trabalhar nos bastidores.'),
  direct(
    'agreeableness',
    'I look for solutions that work for everyone.',
    'Busco soluções que fiquem boas para todo mundo.',
  ),
  direct('stability', 'I take last-minute changes in my stride.', 'Lido bem com mudanças de última hora.'),
];
