import { code, count, date, duration, moment, oneOf, text, time, wallTime } from './fields.ts';
import { defineLayout } from './layout.ts';

const nsr = count(9);
const lineNumber = count(9);
const worker = code(12);
const recorder = code(17);
const responsible = code(11);
const crc = code(4);
const operation = oneOf('I', 'A', 'E');

const employer = { employerIdKind: code(1), employerId: code(14), cei: code(12), employerName: text(150) };
const period = { firstDay: date, lastDay: date, generatedAt: wallTime };
const counts = { nines: '999999999', type2: count(9), type3: count(9), type4: count(9), type5: count(9) };

const header = { zeros: '000000000', type: '1', ...employer, recorder, ...period };
const punch = { nsr, type: '3', at: wallTime, worker };
const adjustment = { nsr, type: '4', before: wallTime, after: wallTime };
const employee = { nsr, type: '5', at: wallTime, operation, worker, name: text(52) };

/** Ordinance 1510, annex I: a recorder's raw records. */
export const AFD_1510 = {
  header: defineLayout(header),
  employer: defineLayout({ nsr, type: '2', at: wallTime, ...employer, workplace: text(100) }),
  punch: defineLayout(punch),
  adjustment: defineLayout(adjustment),
  employee: defineLayout(employee),
  trailer: defineLayout({ ...counts, type: '9' }),
};

/** Inmetro's ordinance 595 adds who made each change, and a checksum. */
export const AFD_595 = {
  header: defineLayout({ ...header, crc }),
  employer: defineLayout({
    nsr,
    type: '2',
    at: wallTime,
    responsible: code(14),
    ...employer,
    workplace: text(100),
    crc,
  }),
  punch: defineLayout({ ...punch, crc }),
  adjustment: defineLayout({ ...adjustment, responsible, crc }),
  employee: defineLayout({ ...employee, otherId: code(4), responsible, crc }),
  event: defineLayout({ nsr, type: '6', at: wallTime, event: count(2) }),
  trailer: defineLayout({ ...counts, type6: count(9), type: '9' }),
};

const employer671 = { ...employer, cei: code(14) };

/** Ordinance 671, versions 003 and 004. Times carry their offset, and workers go by CPF. */
export const AFD_671 = {
  header: defineLayout({
    ...header,
    ...employer671,
    firstDay: code(10),
    lastDay: code(10),
    generatedAt: moment,
    version: count(3),
    developerIdKind: code(1),
    developerId: code(14),
    model: code(30),
    crc,
  }),
  employer: defineLayout({
    nsr,
    type: '2',
    at: moment,
    responsible: code(14),
    ...employer671,
    workplace: text(100),
    crc,
  }),
  punch: defineLayout({ ...punch, at: moment, crc }),
  adjustment: defineLayout({ nsr, type: '4', before: moment, after: moment, responsible, crc }),
  employee: defineLayout({ ...employee, at: moment, otherId: code(4), responsible, crc }),
  event: defineLayout({ nsr, type: '6', at: moment, event: count(2) }),
  softwarePunch: defineLayout({
    nsr,
    type: '7',
    at: moment,
    worker,
    storedAt: code(24),
    collector: count(2),
    offline: count(1),
    hash: code(64),
  }),
  trailer: defineLayout({ ...counts, type6: count(9), type7: count(9), type: '9' }),
};

/** What the AFDT and the ACJEF have in common. */
export const TREATED = {
  header: defineLayout({ lineNumber, type: '1', ...employer, ...period }),
  trailer: defineLayout({ lineNumber, type: '9' }),
};

export const AFDT = {
  mark: defineLayout({
    lineNumber,
    type: '2',
    at: wallTime,
    worker,
    recorder,
    /** Entry, exit or disregarded. */
    direction: oneOf('E', 'S', 'D'),
    pair: count(2),
    /** Original, typed in or pre-assigned. */
    origin: oneOf('O', 'I', 'P'),
    reason: text(100),
  }),
};

/** Tenths of a percent. */
const premium = count(4);
const dayOrNight = oneOf('D', 'N');

/** As amended by ordinance 2233, which reordered the schedule's times and rescaled the premiums. */
export const ACJEF = {
  schedule: defineLayout({
    lineNumber,
    type: '2',
    scheduleCode: count(4),
    start: time,
    end: time,
    breakStart: time,
    breakEnd: time,
  }),
  shift: defineLayout({
    lineNumber,
    type: '3',
    worker,
    day: date,
    firstEntry: time,
    scheduleCode: count(4),
    dayMin: duration,
    nightMin: duration,
    overtime1: duration,
    premium1: premium,
    mode1: dayOrNight,
    overtime2: duration,
    premium2: premium,
    mode2: dayOrNight,
    overtime3: duration,
    premium3: premium,
    mode3: dayOrNight,
    overtime4: duration,
    premium4: premium,
    mode4: dayOrNight,
    missingMin: duration,
    balanceSign: count(1),
    balanceMin: duration,
  }),
};

/** Ordinance 671's AEJ, version 002. A record is its type and its fields, joined by bars and not padded. */
export const AEJ = {
  header: {
    type: '01',
    fields: ['idKind', 'id', 'caepf', 'cno', 'name', 'from', 'to', 'generatedAt', 'version'],
  },
  recorder: { type: '02', fields: ['key', 'kind', 'number'] },
  person: { type: '03', fields: ['key', 'cpf', 'name'] },
  schedule: { type: '04', fields: ['code', 'minutes', 'entry1', 'exit1', 'entry2', 'exit2'] },
  mark: {
    type: '05',
    fields: ['personKey', 'at', 'recorderKey', 'direction', 'pair', 'origin', 'scheduleCode', 'reason'],
  },
  contract: { type: '06', fields: ['personKey', 'eSocialNumber'] },
  absence: { type: '07', fields: ['personKey', 'kind', 'date', 'minutes', 'movement'] },
  program: {
    type: '08',
    fields: ['name', 'version', 'developerIdKind', 'developerId', 'developerName', 'developerEmail'],
  },
  /** The count of each record above. */
  trailer: {
    type: '99',
    fields: ['header', 'recorder', 'person', 'schedule', 'mark', 'contract', 'absence', 'program'],
  },
} as const;
