import { type Language, LEAVE_KINDS, LEAVE_NAMES, type Translated } from '@batente/domain';
import { bank } from './bank';
import { common } from './common';
import { hiring } from './hiring';
import { employment } from './employment';
import { justifications } from './justifications';
import { organization } from './organization';
import { schedules } from './schedules';
import { payroll } from './payroll';

/** The names of the fields that audit entries hold, in the order in which an entry lists them. */
export const auditFields: Record<string, Translated> = {
  // What it is
  name: { en: 'Name', pt: 'Nome' },
  socialName: { en: 'Social name', pt: 'Nome social' },
  legalName: { en: 'Legal name', pt: 'Razão social' },
  title: { en: 'Title', pt: 'Título' },
  docType: { en: 'Document', pt: 'Documento' },
  kind: { en: 'Kind', pt: 'Tipo' },
  bankEntryKind: { en: 'Kind', pt: 'Tipo' },
  reason: { en: 'Reason', pt: 'Motivo' },
  stage: { en: 'Stage', pt: 'Etapa' },
  state: { en: 'Status', pt: 'Situação' },
  // People and employers
  employeeNumber: { en: 'Employee number', pt: 'Matrícula' },
  cpf: { en: 'CPF', pt: 'CPF' },
  pis: { en: 'PIS', pt: 'PIS' },
  cnpj: { en: 'CNPJ', pt: 'CNPJ' },
  email: { en: 'E-mail', pt: 'E-mail' },
  phone: { en: 'Phone', pt: 'Telefone' },
  address: { en: 'Address', pt: 'Endereço' },
  role: { en: 'Role', pt: 'Perfil de acesso' },
  jobTitle: { en: 'Job title', pt: 'Cargo' },
  establishmentId: { en: 'Establishment', pt: 'Estabelecimento' },
  teamId: { en: 'Team', pt: 'Equipe' },
  supervisorIds: { en: 'Supervisors', pt: 'Supervisores' },
  siteId: { en: 'Site', pt: 'Local' },
  siteIds: { en: 'Sites', pt: 'Locais' },
  scheduleId: { en: 'Schedule', pt: 'Escala' },
  cycleStartsOn: { en: 'Cycle starts', pt: 'Início do ciclo' },
  payRulesId: { en: 'Pay rules', pt: 'Regras de cálculo' },
  hiredOn: { en: 'Hired on', pt: 'Admissão' },
  timekeepingStartsOn: { en: 'Time-keeping starts on', pt: 'Início do controle de ponto' },
  lastDay: { en: 'Last day', pt: 'Último dia' },
  selfEnrollmentAllowed: { en: 'May enroll their own face', pt: 'Pode cadastrar a própria biometria' },
  active: { en: 'Active', pt: 'Ativo' },
  timezone: { en: 'Time zone', pt: 'Fuso horário' },
  timezoneEffectiveOn: { en: 'From', pt: 'A partir de' },
  cutOffDay: { en: 'Cut-off day', pt: 'Dia de corte' },
  allowNoLocation: { en: 'Punches with no location', pt: 'Marcações sem localização' },
  lat: { en: 'Latitude', pt: 'Latitude' },
  lng: { en: 'Longitude', pt: 'Longitude' },
  radiusM: { en: 'Radius (m)', pt: 'Raio (m)' },
  // Days and times
  date: { en: 'Date', pt: 'Data' },
  from: { en: 'First day', pt: 'Primeiro dia' },
  to: { en: 'Last day', pt: 'Último dia' },
  fromTime: { en: 'From', pt: 'Das' },
  toTime: { en: 'Until', pt: 'Até as' },
  at: { en: 'Time', pt: 'Horário' },
  shift: { en: 'Shift', pt: 'Horário' },
  addedTimes: { en: 'Added times', pt: 'Horários incluídos' },
  disregardedTime: { en: 'Disregarded punch', pt: 'Marcação desconsiderada' },
  movedTime: { en: 'Moved punch', pt: 'Marcação transferida' },
  movedTo: { en: 'Moved to', pt: 'Transferida para' },
  excusesTime: { en: 'Hours excused', pt: 'Horas abonadas' },
  minutes: { en: 'Minutes', pt: 'Minutos' },
  openItemCount: { en: 'Open items', pt: 'Pendências' },
  // Schedules and pay rules
  regime: { en: 'Kind of schedule', pt: 'Tipo de escala' },
  weekly: { en: 'Weekly, from Sunday', pt: 'Semanal, a partir de domingo' },
  cycle: { en: 'Hours', pt: 'Horários' },
  breakStart: { en: 'Break starts', pt: 'Início do intervalo' },
  breakMin: { en: 'Break (min)', pt: 'Intervalo (min)' },
  breakPreassigned: { en: 'Pre-assigned break', pt: 'Intervalo pré-assinalado' },
  toleranceMin: { en: 'Tolerance (min)', pt: 'Tolerância (min)' },
  worksHolidays: { en: 'Works holidays', pt: 'Trabalha em feriados' },
  overtimePercent: { en: 'Overtime (%)', pt: 'Hora extra (%)' },
  restDayPercent: { en: 'Rest days and holidays (%)', pt: 'Folgas e feriados (%)' },
  overtimeTier: { en: 'Second overtime rate', pt: 'Segunda faixa de hora extra' },
  afterMin: { en: 'After (min)', pt: 'Após (min)' },
  percent: { en: 'Rate (%)', pt: 'Adicional (%)' },
  nightExtension: { en: 'Night extension', pt: 'Prorrogação noturna' },
  minBreakMin: { en: 'Minimum break (min)', pt: 'Intervalo mínimo (min)' },
  tolerance: { en: 'Tolerance', pt: 'Tolerância' },
  bankMonths: { en: 'Hour bank’s term (months)', pt: 'Prazo do banco de horas (meses)' },
  // Documents and openings
  number: { en: 'Number', pt: 'Número' },
  issuedOn: { en: 'Issue date', pt: 'Data de emissão' },
  expiresOn: { en: 'Expiry date', pt: 'Data de validade' },
  items: { en: 'Documents', pt: 'Documentos' },
  required: { en: 'Required', pt: 'Obrigatório' },
  validityDays: { en: 'Validity (days)', pt: 'Validade (dias)' },
  forNewHires: { en: 'Asked of new hires', pt: 'Pedido a novos admitidos' },
  places: { en: 'Places', pt: 'Posições' },
  checklistId: { en: 'Document checklist', pt: 'Checklist de documentos' },
  listed: { en: 'Candidates may apply', pt: 'Candidatura espontânea' },
  closed: { en: 'Closed', pt: 'Encerrada' },
  // The payroll file
  format: { en: 'Format', pt: 'Formato' },
  hourFormat: { en: 'Hours written as', pt: 'Formato das horas' },
  companyCodes: { en: 'Company codes', pt: 'Códigos da empresa' },
  eventCodes: { en: 'Event codes', pt: 'Rubricas' },
  eventDigits: { en: 'Width of an event’s code', pt: 'Tamanho do código da rubrica' },
  // Since when, and why
  effectiveOn: { en: 'From', pt: 'A partir de' },
  attachments: { en: 'Attachments', pt: 'Anexos' },
  note: { en: 'Note', pt: 'Observação' },
  comment: { en: 'Comment', pt: 'Comentário' },
};

/** For the fields that hold one of a few choices, the words that their own screens use. */
export function auditValues(language: Language): Record<string, Record<string, string>> {
  return {
    kind: {
      ...Object.fromEntries(LEAVE_KINDS.map((kind) => [kind, LEAVE_NAMES[kind][language]])),
      ...employment[language].kinds,
    },
    regime: { ...schedules[language].presets, fixed: { en: 'Fixed hours', pt: 'Horário fixo' }[language] },
    nightExtension: organization[language].payRules.nightExtensions,
    tolerance: organization[language].payRules.tolerances,
    bankEntryKind: bank[language].kinds,
    format: payroll[language].formats,
    hourFormat: payroll[language].hourFormats,
    role: common[language].roles,
    timezone: common[language].zones,
    reason: justifications[language].reasons,
    stage: hiring[language].stages,
    state: justifications[language].states,
  };
}
