import {
  addDays,
  type DocumentCounts,
  type DocumentFilter,
  type DocumentRequest,
  type DocumentsQuery,
  EXPIRY_WARNING_DAYS,
  foldForSearch,
  type Page,
} from '@batente/domain';
import {
  and,
  between,
  count,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { keyset, matchesSearch } from '../db/paging.ts';
import {
  checklistItems,
  checklists,
  documentFiles,
  documentRequests as requests,
} from '../db/schema/documents.ts';
import { people } from '../db/schema/people.ts';
import { hasAccess } from './people.ts';
import { inScope, type Scope } from './scope.ts';

/** Expiry is worked out at each read, against today's date in the company's zone. */
export interface CompanyDay {
  companyId: string;
  today: string;
}

export interface RequestRow extends Omit<DocumentRequest, 'fileUrl' | 'submittedAt'> {
  submittedAt: Date | null;
  sortName: string;
  sequence: number;
}

export function filtersOn(today: string): Record<DocumentFilter, SQL | undefined> {
  const valid = or(isNull(requests.validThrough), gte(requests.validThrough, today));
  return {
    pending: eq(requests.state, 'pending'),
    submitted: and(eq(requests.state, 'submitted'), valid),
    accepted: and(eq(requests.state, 'accepted'), valid),
    expired: lt(requests.validThrough, today),
    expiring: and(
      not(requests.archived),
      between(requests.validThrough, today, addDays(today, EXPIRY_WARNING_DAYS)),
    ),
  };
}

export function statusOn(today: string): { state: SQL<DocumentRequest['state']>; expiring: SQL<boolean> } {
  const { expired, expiring } = filtersOn(today);
  return {
    state: sql`case when ${expired} then 'expired' else ${requests.state} end`,
    expiring: sql`${expiring} is true`,
  };
}

/** Stricter than a search of people, so that the type "RG" does not also find all that Sérgio has. */
function peopleWithNameStarting(companyId: string, word: string): SQL {
  return sql`select id from people where company_id = ${companyId} and strpos(' ' || sort_name, ${` ${foldForSearch(word)}`}) > 0`;
}

/** The word is in the person's name or in the document's type. Types are few, so they are looked up first. */
async function matchesWord(db: Database, companyId: string, word: string): Promise<SQL | undefined> {
  const named = peopleWithNameStarting(companyId, word);
  const items = await db
    .select({ id: checklistItems.id, isAlsoName: sql<boolean>`exists (${named})` })
    .from(checklistItems)
    .innerJoin(checklists, eq(checklists.id, checklistItems.checklistId))
    .where(and(eq(checklists.companyId, companyId), matchesSearch(checklistItems.searchText, word)));
  if (!items[0]) return matchesSearch(people.searchText, word);
  const itemIds = items.map(({ id }) => id);
  const isOfType = inArray(requests.itemId, itemIds);
  // The `or` keeps PostgreSQL from using the index by type, so it is added only when it can find more.
  return items[0].isAlsoName ? or(isOfType, sql`${requests.personId} in (${named})`) : isOfType;
}

async function matchesWords(db: Database, companyId: string, search = ''): Promise<SQL | undefined> {
  const conditions = [];
  for (const word of new Set(search.match(/\S+/g))) conditions.push(await matchesWord(db, companyId, word));
  return and(...conditions);
}

/**
 * A person's file holds everything. The company's list leaves out what there is no reason to chase,
 * though a search of it still finds every file that is kept.
 */
async function listed(db: Database, scope: Scope, today: string, search?: string): Promise<SQL | undefined> {
  const { submitted, accepted } = filtersOn(today);
  const needsAttention = and(hasAccess, or(not(requests.archived), submitted, accepted));
  return and(
    eq(requests.companyId, scope.companyId),
    inScope(scope, people.companyId, people.id),
    scope.personIds ? undefined : or(needsAttention, search ? isNotNull(requests.uploadId) : undefined),
    await matchesWords(db, scope.companyId, search),
  );
}

function selectRequests(
  db: Database,
  today: string,
  condition: SQL | undefined,
  { order, limit }: { order: SQL[]; limit: number },
): Promise<RequestRow[]> {
  return db
    .select({
      ...statusOn(today),
      id: requests.id,
      sequence: requests.sequence,
      archived: requests.archived,
      comment: requests.comment,
      uploadId: requests.uploadId,
      personId: requests.personId,
      personName: people.displayName,
      sortName: people.sortName,
      itemId: requests.itemId,
      docType: checklistItems.docType,
      required: checklistItems.required,
      validityDays: checklistItems.validityDays,
      checklistName: checklists.name,
      ocrFields: documentFiles.ocrFields,
      submittedAt: documentFiles.submittedAt,
      expiresOn: documentFiles.expiresOn,
    })
    .from(requests)
    .innerJoin(people, eq(people.id, requests.personId))
    .innerJoin(checklistItems, eq(checklistItems.id, requests.itemId))
    .innerJoin(checklists, eq(checklists.id, checklistItems.checklistId))
    .leftJoin(documentFiles, eq(documentFiles.uploadId, requests.uploadId))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
}

export async function findRequest(
  db: Database,
  { companyId, today }: CompanyDay,
  id: string,
): Promise<RequestRow | undefined> {
  const condition = and(eq(requests.companyId, companyId), eq(requests.id, id));
  return (await selectRequests(db, today, condition, { order: [], limit: 1 }))[0];
}

export async function pageOfRequests(
  db: Database,
  scope: Scope,
  today: string,
  query: DocumentsQuery,
): Promise<Page<RequestRow>> {
  const byPerson = [people.sortName, people.id];
  const paging = keyset([...byPerson, requests.sequence], 'asc', query);
  // The cursor again, on the columns of `people` alone, so that PostgreSQL can seek to it in their index.
  const fromPerson = keyset([...byPerson, sql`${Number.MAX_SAFE_INTEGER}::bigint`], 'asc', query).after;
  const condition = and(
    await listed(db, scope, today, query.search),
    query.state && filtersOn(today)[query.state],
    fromPerson,
    paging.after,
  );
  const rows = await selectRequests(db, today, condition, paging);
  return paging.toPage(rows, (row) => [row.sortName, row.personId, row.sequence]);
}

export async function countRequests(
  db: Database,
  scope: Scope,
  today: string,
  search?: string,
): Promise<DocumentCounts> {
  const countOf = (filter: DocumentFilter): SQL<number> =>
    sql`count(*) filter (where ${filtersOn(today)[filter]})`.mapWith(Number);
  const rows = await db
    .select({
      all: count(),
      pending: countOf('pending'),
      submitted: countOf('submitted'),
      accepted: countOf('accepted'),
      expired: countOf('expired'),
      expiring: countOf('expiring'),
    })
    .from(requests)
    .innerJoin(people, eq(people.id, requests.personId))
    .where(await listed(db, scope, today, search));
  return onlyRow(rows);
}
