import { createHash, randomUUID } from 'node:crypto';
import {
  addDays,
  type TimesheetDay,
  type DevicePunch,
  formatDate,
  MAX_PUNCHES_PER_SYNC,
  MINUTE_MS,
  type Site,
  type Span,
} from '@batente/domain';
import sharp from 'sharp';
import type { Actor, Context } from '../../backend/src/context.ts';
import { updatePerson } from '../../backend/src/repositories/people.ts';
import { orNotFound, todayAt } from '../../backend/src/services/access.ts';
import { describePerson } from '../../backend/src/services/people/read.ts';
import { readTimesheet, wholeCompany } from '../../backend/src/services/timesheet/read.ts';
import { timeAt } from '../../backend/src/services/days/time-at.ts';
import { addHoliday } from '../../backend/src/services/holidays.ts';
import { applyBatch } from '../../backend/src/services/justifications/batches.ts';
import { decideJustification } from '../../backend/src/services/justifications/decide.ts';
import { submitJustification } from '../../backend/src/services/justifications/submit.ts';
import { addLeaves } from '../../backend/src/services/leaves/write.ts';
import { commitBatch } from '../../backend/src/services/ledger/batch.ts';
import type { Submission } from '../../backend/src/services/ledger/validate-batch.ts';
import { storeUpload } from '../../backend/src/services/uploads.ts';
import { TWO_KM_AWAY } from '../standins/world.ts';
import type { Demo } from './company.ts';
import { STORIES, type Story } from './history-stories.ts';

/** On any date, this holds a whole ended period from a 21st to a 20th, and the week before it. */
export const HISTORY_DAYS = 68;

interface WorkedShift {
  employee: Actor;
  day: TimesheetDay;
  shift: Span;
  story: Story | undefined;
}

/** From 0 to 1, and the same for the same words, so that every demo tells the same history. */
const chance = (...words: (string | number)[]): number =>
  createHash('sha256').update(words.join()).digest().readUInt32BE() / 2 ** 32;

function punchMinutes({ employee, day, shift: { start, end }, story }: WorkedShift): number[] {
  if (story?.what === 'absent') return [];
  const upTo = (minutes: number, step: string): number => minutes * chance(employee.name, day.date, step);
  const delay = story?.what === 'late' ? 32 : upTo(1, 'delay') < 0.04 ? 18 : 0;
  const breakStart = start + 235 + upTo(12, 'break');
  const minutes = [start + delay - 9 + upTo(14, 'entry'), breakStart, breakStart + 58 + upTo(7, 'return')];
  if (story?.what === 'strayPunch') minutes.splice(1, 0, start + 97);
  const hasNoExit = story?.what === 'forgotExit' || story?.what === 'powerCut';
  return hasNoExit ? minutes : [...minutes, end - 2 + upTo(12, 'exit')];
}

function punchesOf(worked: WorkedShift, site: Site): DevicePunch[] {
  const { employee, story } = worked;
  return punchMinutes(worked).map((minute) => {
    const luck = (topic: string): number => chance(employee.name, minute, topic);
    const onSite = {
      lat: site.lat + (luck('lat') - 0.5) / 1200,
      lng: site.lng + (luck('lng') - 0.5) / 1200,
      accuracyM: Math.round(6 + 20 * luck('accuracy')),
    };
    const place = luck('fix') < 0.004 ? { lat: null, lng: null, accuracyM: null } : onSite;
    return {
      id: randomUUID(),
      at: new Date(minute * MINUTE_MS).toISOString(),
      method: 'face',
      ...(story?.what === 'away' ? TWO_KM_AWAY : place),
      livenessPassed: true,
      matchScore: Math.round(83 + 12 * luck('score')) / 100,
      offline: luck('signal') < 0.012,
      deviceId: `phone-${employee.id.slice(0, 8)}`,
    };
  });
}

/** Sends each punch through the ledger as its phone would have, in the order that they would have arrived. */
async function syncAll(
  context: Context,
  companyId: string,
  shifts: (WorkedShift & { punches: DevicePunch[] })[],
): Promise<void> {
  const calls = shifts
    .flatMap(({ employee, punches }) =>
      punches.map((punch): Submission => {
        const sentAt = Date.parse(punch.at) + (punch.offline ? 25 * MINUTE_MS : 800);
        return {
          personId: employee.id,
          punches: [punch],
          sentAt,
          receivedAt: sentAt,
        };
      }),
    )
    .filter(({ receivedAt }) => receivedAt < context.clock.now().getTime())
    .sort((a, b) => a.receivedAt - b.receivedAt);
  while (calls.length > 0) await commitBatch(context, companyId, calls.splice(0, MAX_PUNCHES_PER_SYNC));
}

function drawCertificate(name: string, date: string, dayCount: number): Promise<Buffer> {
  const lines = [
    'ATESTADO MÉDICO (EXEMPLO)',
    '',
    `Atesto que ${name} necessita de`,
    `${dayCount} dias de repouso a partir de ${formatDate(date)}.`,
    '',
    'Clínica Fictícia',
  ];
  const words = lines.map((line, index) => `<text x="400" y="${140 + index * 60}">${line}</text>`).join('');
  const page = `<svg width="800" height="600" font-family="sans-serif" font-size="30" text-anchor="middle">
    <rect x="20" y="20" width="760" height="560" fill="#fffdf6" stroke="#999"/>${words}</svg>`;
  return sharp(Buffer.from(page)).flatten({ background: '#ddd' }).jpeg().toBuffer();
}

async function justify(
  context: Context,
  hr: Actor,
  shifts: (WorkedShift & { punches: DevicePunch[] })[],
): Promise<void> {
  const [first, last] = [shifts[0], shifts.at(-1)];
  if (!first?.story?.justification || !last) return;
  const { employee, day, shift, punches } = first;
  const {
    what,
    justification: { certificate, ...words },
    decision,
  } = first.story;
  const hoursLater = (hours: number): Context => {
    const moment = Math.min((last.shift.end + hours * 60) * MINUTE_MS, context.clock.now().getTime());
    return { ...context, clock: { now: () => new Date(moment) } };
  };

  const photo = certificate && (await drawCertificate(employee.name, day.date, shifts.length));
  const { id } = await submitJustification(hoursLater(16), employee, {
    ...words,
    date: day.date,
    endDate: last.day.date,
    attachments: photo ? [(await storeUpload(context, employee, 'atestado.jpg', photo)).id] : [],
    addedTime: what === 'forgotExit' ? timeAt(day.plan.zone, shift.end) : null,
    disregardedPunchId: what === 'strayPunch' ? punches[1]?.id : null,
  });
  if (decision) await decideJustification(hoursLater(20), hr, id, decision);
}

async function recordLeave(context: Context, hr: Actor, shifts: WorkedShift[]): Promise<void> {
  const [first, last] = [shifts[0], shifts.at(-1)];
  if (!first?.story?.leave || !last) return;
  const { kind, daysLeft } = first.story.leave;
  await addLeaves(context, hr, {
    personIds: [first.employee.id],
    kind,
    from: first.day.date,
    to: daysLeft ? addDays(todayAt(context, hr.company), daysLeft) : last.day.date,
    note: '',
    attachments: [],
  });
}

async function correctPowerCut(context: Context, hr: Actor, shifts: WorkedShift[]): Promise<void> {
  const cutShort = shifts.filter(({ story }) => story?.what === 'powerCut');
  await applyBatch(context, hr, {
    personIds: cutShort.map(({ employee }) => employee.id),
    date: orNotFound(cutShort[0]).day.date,
    action: 'fill',
    text: 'Queda de energia na fábrica',
  });
}

export async function seedHistory(context: Context, { hr, employees, sites }: Demo): Promise<void> {
  const today = todayAt(context, hr.company);
  await addHoliday(context, hr, {
    date: `${today.slice(0, 4)}-01-25`,
    name: 'Aniversário de São Paulo',
    siteIds: [],
  });

  const shifts = [];
  for await (const { person, days } of readTimesheet(context, await wholeCompany(context, hr.company), {
    from: addDays(today, -HISTORY_DAYS),
    to: today,
  })) {
    const position = employees.findIndex(({ id }) => id === person.id);
    const employee = employees[position];
    if (!employee) continue;
    const { siteIds } = await describePerson(context, employee.company, employee);
    const site = orNotFound(sites.find(({ id }) => siteIds.includes(id)));
    const scheduled = days.flatMap((day) =>
      day.plan.shift && day.employed ? { day, shift: day.plan.shift } : [],
    );
    const endedCount = scheduled.filter(({ day }) => day.ended).length;
    for (const [index, { day, shift }] of scheduled.entries()) {
      // The test login's punches of today are for whoever tries the demo to make.
      if (position === 0 && day.date === today) continue;
      const story = STORIES.find(
        (each) => each.employee === position && each.shiftsAgo.includes(endedCount - index),
      );
      const worked = { employee, day, shift, story };
      shifts.push({ ...worked, punches: punchesOf(worked, site) });
    }
  }

  // History sends no receipts.
  const setNotifications = (notifyEmail: boolean): Promise<unknown> =>
    Promise.all(employees.map(({ id }) => updatePerson(context.db, id, { notifyEmail })));
  await setNotifications(false);
  await syncAll(context, hr.companyId, shifts);
  for (const story of STORIES) {
    const ofStory = shifts.filter((shift) => shift.story === story);
    await justify(context, hr, ofStory);
    await recordLeave(context, hr, ofStory);
  }
  await correctPowerCut(context, hr, shifts);
  await setNotifications(true);
}
