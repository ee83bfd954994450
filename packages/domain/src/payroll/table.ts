import type { Language } from '../language.ts';
import type { CellValue } from '../tables/contract.ts';
import { addDays, timeOfMinutes } from '../time/calendar.ts';
import type { PayrollSettings } from './contract.ts';
import { type PayrollEntry, payrollEventName, type PayrollPerson } from './events.ts';

const WORDS = {
  en: {
    headers: ['Employee number', 'Name', 'CPF', 'CNPJ', 'Code', 'Event', 'Quantity', 'Unit', 'From', 'To'],
    units: { decimal: 'decimal hours', clock: 'hours:minutes', days: 'days' },
  },
  pt: {
    headers: ['Matrícula', 'Nome', 'CPF', 'CNPJ', 'Código', 'Evento', 'Quantidade', 'Unidade', 'De', 'Até'],
    units: { decimal: 'horas decimais', clock: 'horas:minutos', days: 'dias' },
  },
};

/** Dates in order, as runs of consecutive days. */
function runsOf(dates: string[]): { from: string; to: string; days: number }[] {
  const runs: ReturnType<typeof runsOf> = [];
  for (const date of dates) {
    const last = runs.at(-1);
    if (last && addDays(last.to, 1) === date) Object.assign(last, { to: date, days: last.days + 1 });
    else runs.push({ from: date, to: date, days: 1 });
  }
  return runs;
}

/** The CSV's and the XLSX's content: a row for each person and event, and for each run of days. */
export function payrollTable(
  period: { from: string; to: string },
  { hourFormat, eventCodes }: PayrollSettings,
  language: Language,
): { headers: string[]; rowsOf: (person: PayrollPerson) => CellValue[][] } {
  const { headers, units } = WORDS[language];
  const codes = new Map(eventCodes.map(({ event, code }) => [event, code]));

  function quantitiesOf({ minutes, dates }: PayrollEntry): CellValue[][] {
    if (dates.length > 0)
      return runsOf(dates).map(({ from, to, days }) => [days, units.days, { date: from }, { date: to }]);
    const hours = hourFormat === 'clock' ? timeOfMinutes(minutes) : Math.round((minutes * 100) / 60) / 100;
    return [[hours, units[hourFormat], { date: period.from }, { date: period.to }]];
  }

  const rowsOf = ({ employeeNumber, name, cpf, establishment, entries }: PayrollPerson): CellValue[][] =>
    entries.flatMap((entry) => {
      const start = [
        employeeNumber,
        name,
        cpf,
        establishment.cnpj,
        codes.get(entry.event) ?? null,
        payrollEventName(entry.event, language),
      ];
      return quantitiesOf(entry).map((quantity) => [...start, ...quantity]);
    });
  return { headers, rowsOf };
}
