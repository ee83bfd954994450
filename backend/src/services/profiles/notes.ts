import { ApiError, type Page, type ProfileNote } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { deleteNote, findNotes, insertNote } from '../../repositories/profile-notes.ts';
import { found, visiblePerson } from '../access.ts';

/** Someone who was hired into HR still may not read what was noted about them. */
async function requireSomeoneElse(context: Context, actor: Actor, personId: string): Promise<void> {
  if (personId === actor.id) throw new ApiError('forbidden');
  await visiblePerson(context, actor, personId);
}

export async function listNotes(
  context: Context,
  actor: Actor,
  personId: string,
): Promise<Page<ProfileNote>> {
  await requireSomeoneElse(context, actor, personId);
  const notes = await findNotes(context.db, personId);
  return {
    items: notes.map((note) => ({ ...note, createdAt: note.createdAt.toISOString() })),
    nextCursor: null,
  };
}

export async function addNote(
  context: Context,
  actor: Actor,
  personId: string,
  text: string,
): Promise<ProfileNote> {
  await requireSomeoneElse(context, actor, personId);
  const note = await insertNote(context.db, {
    personId,
    text,
    authorId: actor.id,
    createdAt: context.clock.now(),
  });
  return { ...note, authorName: actor.name, createdAt: note.createdAt.toISOString() };
}

export async function removeNote(
  context: Context,
  actor: Actor,
  personId: string,
  id: string,
): Promise<void> {
  found(await deleteNote(context.db, { id, personId, authorId: actor.id }));
}
