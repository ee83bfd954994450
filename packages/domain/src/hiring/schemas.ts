import { z } from 'zod';
import { clearable, id, line } from '../api/fields.ts';
import { revision } from '../api/revision.ts';

/** In the order that an application goes through them. */
export const OPEN_STAGES = ['invited', 'in_review', 'interview', 'offer'] as const;
export const STAGES = [...OPEN_STAGES, 'hired', 'not_selected'] as const;
export type Stage = (typeof STAGES)[number];

export function isOpenStage(stage: Stage): boolean {
  return OPEN_STAGES.some((open) => open === stage);
}

export const openingTitle = line(100);

export const openingFields = z.object({
  revision,
  title: openingTitle,
  places: z.int('invalid_places').min(1, 'invalid_places').max(10_000, 'invalid_places').default(1),
  teamId: clearable(id),
  siteId: clearable(id),
  scheduleId: clearable(id),
  /** Its documents are asked for with an offer. */
  checklistId: clearable(id),
  /** Whether the company's candidates see it and may apply by themselves. */
  listed: z.boolean().default(false),
  closed: z.boolean().default(false),
});
export type OpeningFields = z.output<typeof openingFields>;

export const opening = z.object({
  id,
  revision,
  title: z.string(),
  places: z.number(),
  teamId: id.nullable(),
  siteId: id.nullable(),
  scheduleId: id.nullable(),
  checklistId: id.nullable(),
  listed: z.boolean(),
  closed: z.boolean(),
  createdAt: z.string(),
  /** How many applications are at each stage. Archived candidates are left out. */
  counts: z.record(z.enum(STAGES), z.number()),
});
export type Opening = z.output<typeof opening>;

export const application = z.object({
  id,
  openingId: id,
  title: z.string(),
  stage: z.enum(STAGES),
  /** It is `not_selected` because the person gave up. */
  withdrawn: z.boolean(),
  stageChangedAt: z.string(),
});
export type Application = z.output<typeof application>;

export const stageChange = z.object({
  ids: z.array(id).min(1).max(20_000),
  /** `hired` is reached only by hiring. */
  stage: z.enum([...OPEN_STAGES, 'not_selected']),
  /** Mails the news of an offer, or of not being selected. */
  notify: z.boolean().default(false),
});
export type StageChange = z.output<typeof stageChange>;
