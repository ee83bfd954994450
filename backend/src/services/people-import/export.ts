import { PEOPLE_COLUMNS, PEOPLE_DATE_COLUMNS, type PeopleExportQuery } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { OutgoingFile } from '../../files.ts';
import { findEmploymentHistories } from '../../repositories/employment.ts';
import { pageOfPeople } from '../../repositories/people-list.ts';
import { type Cell, spreadsheetFile } from '../../spreadsheets/write.ts';
import { todayAt } from '../access.ts';
import {
  EXPORTED_COLUMNS,
  formatValue,
  loadDirectory,
  type StoredValues,
  storedValues,
} from './directory.ts';

const PEOPLE_PER_QUERY = 1000;

function cellsOf(values: StoredValues): Cell[] {
  return EXPORTED_COLUMNS.map((field) => {
    const value = formatValue(field, values[field]);
    return value && PEOPLE_DATE_COLUMNS.includes(field) ? { date: value } : value;
  });
}

export async function exportPeople(
  context: Context,
  actor: Actor,
  { format, ...filters }: PeopleExportQuery,
): Promise<OutgoingFile> {
  const { db } = context;
  const { companyId, language } = actor;
  const today = todayAt(context, actor.company);
  const directory = await loadDirectory(db, companyId);

  const rows: Cell[][] = [];
  let cursor: string | undefined;
  do {
    const page = await pageOfPeople(db, actor.scope, { ...filters, cursor, limit: PEOPLE_PER_QUERY }, today);
    const histories = await findEmploymentHistories(db, companyId, {
      personIds: page.items.map(({ id }) => id),
      from: today,
    });
    for (const person of page.items)
      rows.push(
        cellsOf(storedValues({ ...person, history: histories.get(person.id) ?? [] }, directory, today)),
      );
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  return spreadsheetFile({
    name: `${{ en: 'employees', pt: 'funcionarios' }[language]}-${today}`,
    format,
    language,
    headers: EXPORTED_COLUMNS.map((field) => PEOPLE_COLUMNS[field][language]),
    rows,
  });
}
