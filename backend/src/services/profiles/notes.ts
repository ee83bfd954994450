import { ApiError, type Page, type ProfileNote } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { deleteNote, findNotes, insertNote } from '../../repositories/profile-notes.ts';
import { orNotFound, visiblePerson } from '../access.ts';
import { changingProfile } from './profiles.ts';

/** Someone who was hired into HR still may not read what was noted about them. */
function requireSomeoneElse(actor: Actor, personId: string): void {
  if (personId === actor.id) throw new ApiError('forbidden');
}

export async function listNotes(
  context: Context,
  actor: Actor,
  personId: string,
): Promise<Page<ProfileNote>> {
  requireSomeoneElse(actor, personId);
  await visiblePerson(context, actor, personId);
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
  requireSomeoneElse(actor, personId);
  const note = await changingProfile(context, actor, personId, ({ db, clock }, _stored, record) => {
    // Without its text, which the person could read in the log if they joined HR.
    record({ action: 'note.created', personId });
    return insertNote(db, { personId, text, authorId: actor.id, createdAt: clock.now() });
  });
  return { ...note, authorName: actor.displayName, createdAt: note.createdAt.toISOString() };
}

export async function removeNote(
  context: Context,
  actor: Actor,
  personId: string,
  id: string,
): Promise<void> {
  await changingProfile(context, actor, personId, async ({ db }, _stored, record) => {
    orNotFound(await deleteNote(db, { id, personId, authorId: actor.id }));
    record({ action: 'note.deleted', personId });
  });
}
