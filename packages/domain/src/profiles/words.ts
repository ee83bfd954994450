import type { Translated } from '../language.ts';

const en = {
  sections: {
    personal: 'Personal data',
    education: 'Education',
    experience: 'Experience',
    skills: 'Skills and languages',
  },
  fields: {
    name: 'Full name',
    socialName: 'Social name',
    email: 'E-mail',
    phone: 'Phone',
    cpf: 'CPF',
    city: 'City',
    skills: 'Skills',
    languages: 'Languages',
  },
  educationLevels: {
    primary: 'Primary school',
    secondary: 'Secondary school',
    technical: 'Technical course',
    undergraduate: 'Some university',
    graduate: 'University degree',
    postgraduate: 'Postgraduate',
  },
  languageLevels: {
    basic: 'Basic',
    intermediate: 'Intermediate',
    advanced: 'Advanced',
    fluent: 'Fluent or native',
  },
  firstJob: 'No previous job',
  since: 'Since',
  until: 'Until',
  currentJob: 'Current job',
  workStyle: 'Work style',
  traits: {
    openness: 'Openness',
    conscientiousness: 'Conscientiousness',
    extraversion: 'Extraversion',
    agreeableness: 'Agreeableness',
    stability: 'Stability',
  },
  reading: { strengths: 'Strengths', watch: 'What to watch', thrives: 'Tends to do well in' },
  summary: {
    opening: 'The answers describe someone who',
    and: ' and ',
    balanced:
      'No trait stands out: the answers describe someone who adjusts their way of working to the situation.',
  },
  disclaimer:
    'This is a self-description of work style, not a validated psychological test. A higher score is not a better one, and no score should decide a hiring.',
  interview: 'Interview questions',
  careless: {
    title: 'Read this result with care',
    sameValue:
      'All or nearly all statements got the same answer, so the scores say little. Ask about it, or reopen the questionnaire.',
    contradictory:
      'Statements that say opposite things got similar answers. They may have been rushed or misread. Ask about it, or reopen the questionnaire.',
  },
};

export type ProfileWords = typeof en;

/** The words that the screens and the PDF share. */
export const PROFILE_WORDS: Translated<ProfileWords> = {
  en,
  pt: {
    sections: {
      personal: 'Dados pessoais',
      education: 'Formação',
      experience: 'Experiência',
      skills: 'Habilidades e idiomas',
    },
    fields: {
      name: 'Nome completo',
      socialName: 'Nome social',
      email: 'E-mail',
      phone: 'Telefone',
      cpf: 'CPF',
      city: 'Cidade',
      skills: 'Habilidades',
      languages: 'Idiomas',
    },
    educationLevels: {
      primary: 'Ensino fundamental',
      secondary: 'Ensino médio',
      technical: 'Curso técnico',
      undergraduate: 'Superior incompleto',
      graduate: 'Superior completo',
      postgraduate: 'Pós-graduação',
    },
    languageLevels: {
      basic: 'Básico',
      intermediate: 'Intermediário',
      advanced: 'Avançado',
      fluent: 'Fluente ou nativo',
    },
    firstJob: 'Sem emprego anterior',
    since: 'Desde',
    until: 'Até',
    currentJob: 'Emprego atual',
    workStyle: 'Estilo de trabalho',
    traits: {
      openness: 'Abertura',
      conscientiousness: 'Organização',
      extraversion: 'Extroversão',
      agreeableness: 'Cooperação',
      stability: 'Estabilidade',
    },
    reading: { strengths: 'Pontos fortes', watch: 'Pontos de atenção', thrives: 'Costuma se dar bem em' },
    summary: {
      opening: 'As respostas descrevem alguém que',
      and: ' e ',
      balanced:
        'Nenhum traço se destaca: as respostas descrevem alguém que ajusta o jeito de trabalhar a cada situação.',
    },
    disclaimer:
      'Esta é uma autodescrição do estilo de trabalho, não um teste psicológico validado. Nota mais alta não é nota melhor, e nenhuma nota deve decidir uma contratação.',
    interview: 'Perguntas para a entrevista',
    careless: {
      title: 'Leia este resultado com cautela',
      sameValue:
        'Todas ou quase todas as frases receberam a mesma resposta, então as notas dizem pouco. Converse sobre isso ou reabra o questionário.',
      contradictory:
        'Frases que dizem coisas opostas receberam respostas parecidas. Pode ter havido pressa ou engano na leitura. Converse sobre isso ou reabra o questionário.',
    },
  },
};
