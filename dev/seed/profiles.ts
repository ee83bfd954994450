import { DAY_MS, type ProfileChanges, type StageChange, STATEMENTS, TRAITS } from '@batente/domain';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import type { Actor, Context } from '../../backend/src/context.ts';
import { orNotFound } from '../../backend/src/services/access.ts';
import { changeStage, hireApplicant } from '../../backend/src/services/hiring/applications.ts';
import { inviteCandidates } from '../../backend/src/services/hiring/invitations.ts';
import { deactivatePerson } from '../../backend/src/services/people/people.ts';
import { addNote } from '../../backend/src/services/profiles/notes.ts';
import { readProfile, saveProfile, submitProfile } from '../../backend/src/services/profiles/profiles.ts';
import { actorOf, type Demo, emailOf } from './company.ts';
import { FORMER_EMPLOYEE, seedFormerEmployee, seedOpenings } from './openings.ts';

const BACKGROUNDS = {
  'Atendente de loja': {
    educationLevel: 'secondary',
    education: 'Técnicas de vendas, curso livre, 2022',
    skills: ['Atendimento', 'Vendas', 'Operação de caixa', 'Vitrine'],
    experience: [
      {
        role: 'Atendente',
        company: 'Café da Praça',
        start: '2023-02',
        current: true,
        description: 'Balcão, caixa e encomendas. Treino quem chega ao turno da manhã.',
      },
      { role: 'Auxiliar de loja', company: 'Mercado Bom Dia', start: '2021-06', end: '2023-01' },
    ],
  },
  'Auxiliar de padaria': {
    educationLevel: 'technical',
    education: 'Técnico em panificação, 2020',
    skills: ['Fermentação natural', 'Forno de lastro', 'Controle de estoque', 'Confeitaria'],
    experience: [
      {
        role: 'Ajudante de cozinha',
        company: 'Cantina Vila Nova',
        start: '2020-09',
        end: '2025-11',
        description: 'Massas, pães e pré-preparo para 200 refeições por dia.',
      },
    ],
  },
  'Analista financeiro': {
    educationLevel: 'graduate',
    education: 'Ciências Contábeis, 2019',
    skills: ['Excel', 'Fluxo de caixa', 'Conciliação bancária', 'Liderança'],
    experience: [
      {
        role: 'Analista de contas a pagar',
        company: 'Distribuidora Serra Azul',
        start: '2021-03',
        current: true,
        description: 'Fechamento mensal e negociação com fornecedores.',
      },
      { role: 'Assistente contábil', company: 'Escritório Três Rios', start: '2018-08', end: '2021-02' },
    ],
  },
} satisfies Record<string, ProfileChanges>;
type Position = keyof typeof BACKGROUNDS;

const CITIES = ['São Paulo', 'Guarulhos', 'Osasco', 'Santo André'];

/** Answers that give about these five scores. */
function answersFor(...scores: number[]): number[] {
  return STATEMENTS.map(({ trait, reversed }, place) => {
    const mean = 1 + (scores[TRAITS.indexOf(trait)] ?? 50) / 25;
    const answer = Math.floor(mean + place / STATEMENTS.length);
    return reversed ? 6 - answer : answer;
  });
}

interface Applicant {
  name: string;
  position: Position;
  /** Absent for someone who has not started. */
  answers?: number[];
  note?: string;
  alsoFor?: Position;
  outcome?: StageChange['stage'] | 'hired' | 'archived';
}

/** The newest first. Caio is the candidate's test login. */
const APPLICANTS: Applicant[] = [
  { name: 'Caio Nogueira', position: 'Atendente de loja' },
  {
    name: 'Beatriz Camargo',
    position: 'Atendente de loja',
    answers: answersFor(66, 56, 91, 81, 59),
    note: 'Conversa por telefone muito boa. Pode começar em duas semanas e prefere o turno da manhã.',
    outcome: 'offer',
  },
  {
    name: 'Otávio Siqueira',
    position: 'Auxiliar de padaria',
    answers: answersFor(50, 70, 40, 60, 55).slice(0, 17),
  },
  {
    name: 'Linh Nguyễn',
    position: 'Analista financeiro',
    answers: answersFor(72, 94, 28, 56, 69),
    outcome: 'offer',
  },
  {
    name: 'Rafael Monteiro',
    position: 'Atendente de loja',
    answers: answersFor(34, 78, 53, 38, 84),
    alsoFor: 'Auxiliar de padaria',
    outcome: 'interview',
  },
  {
    name: FORMER_EMPLOYEE,
    position: 'Auxiliar de padaria',
    answers: answersFor(53, 81, 44, 69, 72),
    outcome: 'interview',
  },
  { name: 'Simone Barreto', position: 'Auxiliar de padaria' },
  { name: 'Yasmin Duarte', position: 'Atendente de loja', answers: answersFor(88, 34, 69, 66, 38) },
  {
    name: 'Denise Carvalho',
    position: 'Analista financeiro',
    answers: answersFor(59, 66, 56, 72, 63),
    outcome: 'not_selected',
  },
  { name: 'Wesley Pacheco', position: 'Auxiliar de padaria', answers: STATEMENTS.map(() => 5) },
  {
    name: 'Patrícia Valente',
    position: 'Analista financeiro',
    answers: answersFor(56, 72, 63, 47, 50),
    note: 'Aceitou outra proposta. Vale chamar de novo na próxima vaga.',
    outcome: 'archived',
  },
  {
    name: 'Tiago Assunção',
    position: 'Auxiliar de padaria',
    answers: answersFor(44, 84, 47, 75, 78),
    outcome: 'hired',
  },
];

async function fillIn(
  context: Context,
  person: Actor,
  position: Position,
  answers: number[],
  variant: number,
): Promise<void> {
  const background = BACKGROUNDS[position];
  await saveProfile(context, person, {
    ...background,
    answers,
    noticeAccepted: true,
    cpf: person.cpf,
    phone: `119555501${String(variant).padStart(2, '0')}`,
    city: CITIES[variant % CITIES.length],
    stateCode: 'SP',
    skills: background.skills.toSpliced(variant % background.skills.length, 1),
    languages: [
      { name: 'Português', level: 'fluent' },
      variant % 2 ? { name: 'Inglês', level: 'intermediate' } : { name: 'Espanhol', level: 'basic' },
    ],
  });
  if (answers.length === STATEMENTS.length) await submitProfile(context, person);
}

async function seedApplicant(
  context: Context,
  hr: Actor,
  applicant: Applicant,
  daysAgo: number,
): Promise<void> {
  const { name, position, alsoFor, answers, note, outcome } = applicant;
  const then = {
    ...context,
    clock: { now: () => new Date(context.clock.now().getTime() - daysAgo * DAY_MS) },
  };
  const addresses = `${name} <${emailOf(name)}>`;
  const { personId } = orNotFound((await inviteCandidates(then, hr, { position, addresses })).invited[0]);
  const { id } = orNotFound((await readProfile(context, hr, personId)).applications[0]);
  if (alsoFor) await inviteCandidates(then, hr, { position: alsoFor, addresses });

  const person = await actorOf(context, personId);
  if (answers)
    await fillIn(then, { ...person, cpf: person.cpf ?? generateCpf() }, position, answers, daysAgo);
  if (note) await addNote(then, hr, personId, note);
  if (outcome === 'archived') await deactivatePerson(context, hr, personId);
  else if (outcome === 'hired') await hireApplicant(context, hr, id, { selfEnrollmentAllowed: true });
  else if (outcome) await changeStage(context, hr, { ids: [id], stage: outcome, notify: false });
}

export async function seedProfiles(context: Context, demo: Demo): Promise<void> {
  const { hr, employees } = demo;
  await seedFormerEmployee(context, demo);
  await seedOpenings(context, demo);
  for (const [index, applicant] of APPLICANTS.entries()) await seedApplicant(context, hr, applicant, index);

  const [ana, , carla, diego] = employees;
  if (ana) await fillIn(context, ana, 'Atendente de loja', answersFor(69, 81, 59, 75, 53), 21);
  if (carla) await fillIn(context, carla, 'Analista financeiro', answersFor(47, 88, 34, 53, 72), 22);
  if (diego) await fillIn(context, diego, 'Auxiliar de padaria', [], 23);
}
