import type {
  Checklist,
  ChecklistPeopleQuery,
  ChecklistPerson,
  ChecklistProgress,
  Page,
} from '@batente/domain';
import { and, count, countDistinct, eq, inArray, not, or, type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { keyset, matchesSearch } from '../db/paging.ts';
import {
  checklistAssignments as assignments,
  checklistItems,
  documentRequests as requests,
} from '../db/schema/documents.ts';
import { people } from '../db/schema/people.ts';
import { filtersOn, statusOn } from './document-lists.ts';
import { type Addressee, getsDocumentMail } from './document-requests.ts';
import { hasAccess } from './people.ts';

type Items = Checklist['items'];

function asksFor(items: Items): SQL | undefined {
  const ids = items.map((item) => item.id);
  return and(inArray(requests.itemId, ids), not(requests.archived));
}

function isOwed({ items }: Checklist, today: string): SQL | undefined {
  const { pending, expired } = filtersOn(today);
  return and(asksFor(items.filter((item) => item.required)), or(pending, expired));
}

const ofActivePerson = ({ companyId }: Checklist): SQL | undefined =>
  and(eq(people.id, requests.personId), eq(people.companyId, companyId), hasAccess);

export async function pageOfAssignees(
  db: Database,
  checklist: Checklist,
  today: string,
  query: ChecklistPeopleQuery,
): Promise<Page<ChecklistPerson>> {
  const owed = isOwed(checklist, today);
  const owing = db.select({ id: requests.personId }).from(requests).where(owed);
  const paging = keyset([people.sortName, people.id], 'asc', query);
  const { id, role, sortName } = people;
  const rows = await db
    .select({ id, name: people.displayName, role, sortName, remindedOn: assignments.remindedOn })
    .from(assignments)
    .innerJoin(people, and(eq(people.id, assignments.personId), hasAccess))
    .where(
      and(
        eq(assignments.checklistId, checklist.id),
        eq(people.companyId, checklist.companyId),
        matchesSearch(people.searchText, query.search),
        query.show === 'owing' ? inArray(people.id, owing) : undefined,
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  const page = paging.toPage(rows, (row) => [row.sortName, row.id]);

  // One row for each person, since mapping a row for each cell takes longer than the query.
  const { state, expiring } = statusOn(today);
  const personIds = page.items.map((person) => person.id);
  const cells = await db
    .select({
      personId: requests.personId,
      owes: sql<boolean>`bool_or(${owed} is true)`,
      requests: sql<ChecklistPerson['requests']>`json_agg(
        json_build_object('id', id, 'itemId', item_id, 'state', ${state}, 'expiring', ${expiring}))`,
    })
    .from(requests)
    .where(and(inArray(requests.personId, personIds), asksFor(checklist.items)))
    .groupBy(requests.personId);
  const items = page.items.map((person) => ({
    ...person,
    ...(cells.find(({ personId }) => personId === person.id) ?? { owes: false, requests: [] }),
  }));
  return { ...page, items };
}

export async function findProgress(
  db: Database,
  checklist: Checklist,
  today: string,
): Promise<ChecklistProgress> {
  const [owing, accepted] = await Promise.all([
    db
      .select({ people: countDistinct(requests.personId) })
      .from(requests)
      .innerJoin(people, ofActivePerson(checklist))
      .where(isOwed(checklist, today)),
    db
      .select({ itemId: requests.itemId, people: count() })
      .from(requests)
      .innerJoin(people, ofActivePerson(checklist))
      .where(and(asksFor(checklist.items), filtersOn(today).accepted))
      .groupBy(requests.itemId),
  ]);
  return {
    owing: onlyRow(owing).people,
    accepted: Object.fromEntries(accepted.map((item) => [item.itemId, item.people])),
  };
}

export interface OwingPerson extends Addressee {
  id: string;
  reachable: boolean;
  remindedOn: string | null;
}

/** Those who owe required documents of a checklist, with what each one owes. */
export function findOwingPeople(
  db: Database,
  checklist: Checklist,
  today: string,
  personIds?: string[],
): Promise<OwingPerson[]> {
  return db
    .select({
      id: people.id,
      email: sql<string>`coalesce(${people.email}, '')`,
      language: people.language,
      reachable: sql<boolean>`${getsDocumentMail}`,
      remindedOn: assignments.remindedOn,
      documents: sql<Addressee['documents']>`json_agg(
        json_build_object('docType', doc_type, 'required', required, 'validThrough', valid_through) order by position)`,
    })
    .from(requests)
    .innerJoin(people, ofActivePerson(checklist))
    .innerJoin(
      assignments,
      and(eq(assignments.checklistId, checklist.id), eq(assignments.personId, people.id)),
    )
    .innerJoin(checklistItems, eq(checklistItems.id, requests.itemId))
    .where(and(isOwed(checklist, today), personIds && inArray(people.id, personIds)))
    .groupBy(people.id, assignments.remindedOn);
}
