import type { PayrollSettings } from './contract.ts';
import { changesPay, type PayrollEntry, type PayrollPerson } from './events.ts';

// Domínio's "importação de lançamentos", from others' descriptions of it. It has not been tried in that program.

const MONTHLY_PAYROLL = '11';
const ABSENCE_TYPES: Record<string, string> = { absence: '1', lost_rest: '2' };

const fits = (code: string | null | undefined, width: number): boolean =>
  new RegExp(`^\\d{1,${width}}$`).test(code ?? '');
const padded = (value: string | number | null | undefined, width: number): string =>
  String(value).padStart(width, '0');

const eventCodeOf = ({ eventCodes }: PayrollSettings, event: string): string | undefined =>
  eventCodes.find((each) => each.event === event)?.code;
const companyCodeOf = ({ companyCodes }: PayrollSettings, id: string): string | undefined =>
  companyCodes.find(({ establishmentId }) => establishmentId === id)?.code;

/** Those whom Domínio could not tell apart: it reads an employee number as a number, so "7" is also "007". */
export function peopleWithoutDominioNumber<Person extends Pick<PayrollPerson, 'employeeNumber'>>(
  people: Person[],
): Person[] {
  const uses = new Map<number, number>();
  for (const { employeeNumber } of people)
    uses.set(Number(employeeNumber), (uses.get(Number(employeeNumber)) ?? 0) + 1);
  return people.filter(
    ({ employeeNumber }) => !fits(employeeNumber, 10) || uses.get(Number(employeeNumber)) !== 1,
  );
}

/** The events and establishments of a period whose codes would leave pay out of the file, or spoil a line. */
export function dominioCodeFaults(
  settings: PayrollSettings,
  events: { event: string; days: number }[],
  establishmentIds: string[],
): Map<string, 'dominio_code_missing' | 'dominio_code_invalid' | 'dominio_code_mixed'> {
  const faults: ReturnType<typeof dominioCodeFaults> = new Map();
  function check(subject: string, code: string | undefined, width: number): void {
    if (!fits(code, width)) faults.set(subject, code ? 'dominio_code_invalid' : 'dominio_code_missing');
  }
  for (const id of establishmentIds) check(id, companyCodeOf(settings, id), 10);
  for (const { event, days } of events) {
    const code = eventCodeOf(settings, event);
    const sharers = events.filter(
      (other) => code && Number(eventCodeOf(settings, other.event)) === Number(code),
    );
    if (sharers.some((other) => other.days > 0 !== days > 0)) faults.set(event, 'dominio_code_mixed');
    if (code || changesPay(event)) check(event, code, settings.eventDigits);
  }
  return faults;
}

/** With two implied decimals, which in clock hours are the minutes. */
function valueOf(entries: PayrollEntry[], { hourFormat }: PayrollSettings): number {
  const minutes = entries.reduce((sum, entry) => sum + entry.minutes, 0);
  if (minutes === 0) return entries.flatMap(({ dates }) => dates).length * 100;
  return hourFormat === 'clock'
    ? Math.floor(minutes / 60) * 100 + (minutes % 60)
    : Math.round((minutes * 100) / 60);
}

/** For people and codes that have passed the two checks above. Events that share a code are added up. */
export function writeDominio(people: PayrollPerson[], lastDate: string, settings: PayrollSettings): string {
  const month = lastDate.slice(0, 7).replace('-', '');
  const lines = [];
  for (const { employeeNumber, establishment, entries } of people) {
    const byCode = new Map<string, PayrollEntry[]>();
    for (const entry of entries) {
      const code = eventCodeOf(settings, entry.event)?.padStart(settings.eventDigits, '0');
      if (code) byCode.set(code, [...(byCode.get(code) ?? []), entry]);
    }
    const company = padded(companyCodeOf(settings, establishment.id), 10);
    for (const [code, sharers] of byCode) {
      lines.push([
        '10',
        padded(employeeNumber, 10),
        month,
        code,
        MONTHLY_PAYROLL,
        padded(valueOf(sharers, settings), 9),
        company,
      ]);
      for (const { event, dates } of sharers)
        if (ABSENCE_TYPES[event])
          lines.push(...dates.map((date) => ['11', date.replaceAll('-', ''), ABSENCE_TYPES[event]]));
    }
  }
  return lines.map((fields) => `${fields.join('')}\r\n`).join('');
}
