import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { people } from '../db/schema/people.ts';
import { profileNotes } from '../db/schema/profiles.ts';

type NoteRow = typeof profileNotes.$inferSelect;

export function findNotes(db: Database, personId: string): Promise<(NoteRow & { authorName: string })[]> {
  return db
    .select({ ...getTableColumns(profileNotes), authorName: people.displayName })
    .from(profileNotes)
    .innerJoin(people, eq(people.id, profileNotes.authorId))
    .where(eq(profileNotes.personId, personId))
    .orderBy(desc(profileNotes.createdAt));
}

export async function insertNote(db: Database, note: Omit<NoteRow, 'id'>): Promise<NoteRow> {
  return onlyRow(await db.insert(profileNotes).values(note).returning());
}

export async function deleteNote(
  db: Database,
  { id, personId, authorId }: Pick<NoteRow, 'id' | 'personId' | 'authorId'>,
): Promise<NoteRow | undefined> {
  const [note] = await db
    .delete(profileNotes)
    .where(
      and(eq(profileNotes.id, id), eq(profileNotes.personId, personId), eq(profileNotes.authorId, authorId)),
    )
    .returning();
  return note;
}
