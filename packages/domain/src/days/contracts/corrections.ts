import { z } from 'zod';
import { defineErrors } from '../../api/errors.ts';
import { clearable, clockTime, id, idParams, isoDate, line, page, pageQuery } from '../../api/fields.ts';
import { defineRoutes } from '../../api/route.ts';
import { MAX_TABLE_ROWS } from '../../tables/contract.ts';
import { dayRecord } from './day-records.ts';
import { annulmentFields, newJustification, overlap } from './justifications.ts';
import { hoursOfOneDay } from './some-hours.ts';

export const MAX_PREVIEWED_DAYS = 7;

const comparedDay = dayRecord.omit({ justifications: true });
export type ComparedDay = z.output<typeof comparedDay>;

const justificationEffect = z.object({
  /** Its first days, as they are and as they would be. */
  days: z.array(z.object({ before: comparedDay, after: comparedDay })),
  overlaps: z.array(overlap),
});
export type JustificationEffect = z.output<typeof justificationEffect>;

/** `fill` adds the planned times that a day lacks, and `excuse` forgives the hours that were not worked. */
export const BATCH_ACTIONS = ['fill', 'excuse'] as const;

const manyIds = z.array(id).max(MAX_TABLE_ROWS);

export const newBatch = z
  .object({
    // Each of these narrows the company down.
    siteId: id.optional(),
    teamId: id.optional(),
    personIds: manyIds.optional(),
    date: isoDate,
    action: z.enum(BATCH_ACTIONS),
    /** Only what falls in these hours is corrected. */
    fromTime: clearable(clockTime),
    toTime: clearable(clockTime),
    text: line(200),
  })
  .check(hoursOfOneDay<object>(() => true));
export type NewBatch = z.output<typeof newBatch>;

const batchPreview = z.object({
  /** Those whose day changes, and those who are left with missing time or an unpaired punch. */
  people: z.array(
    z.object({
      personId: id,
      personName: z.string(),
      changes: z.boolean(),
      times: z.array(z.string()),
      addedTimes: z.array(z.string()),
      missingBeforeMin: z.number(),
      missingAfterMin: z.number(),
      incompleteAfter: z.boolean(),
    }),
  ),
});
export type BatchPreview = z.output<typeof batchPreview>;

const batch = z.object({
  id,
  date: z.string(),
  action: z.enum(BATCH_ACTIONS),
  text: z.string(),
  peopleCount: z.number(),
  /** Those for whom it has not been annulled. */
  approvedCount: z.number(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type CorrectionBatch = z.output<typeof batch>;

export const correctionRoutes = defineRoutes({
  previewJustification: {
    method: 'POST',
    path: '/justifications/preview',
    access: 'justifications.submit',
    summary: 'What a justification would do if it were sent and approved. Nothing is stored',
    body: newJustification,
    response: justificationEffect,
  },
  getJustificationEffect: {
    method: 'GET',
    path: '/justifications/:id/effect',
    access: 'justifications.decide',
    summary: 'What approving a pending justification, or annulling a decided one, would do',
    params: idParams,
    response: justificationEffect,
  },
  listCorrections: {
    method: 'GET',
    path: '/corrections',
    access: 'days.correct',
    summary: 'The corrections that were made for many people at once, latest first',
    query: pageQuery,
    response: page(batch),
  },
  previewCorrection: {
    method: 'POST',
    path: '/corrections/preview',
    access: 'days.correct',
    summary: 'Whose day a correction for many would change, and how. Nothing is stored',
    body: newBatch,
    response: batchPreview,
  },
  createCorrection: {
    method: 'POST',
    path: '/corrections',
    access: 'days.correct',
    status: 201,
    summary: 'Mend one day for many people, as an approved justification for each who needs it',
    body: newBatch,
    response: batch,
  },
  annulCorrection: {
    method: 'POST',
    path: '/corrections/:id/annul',
    access: 'days.correct',
    summary: 'Undo a correction for all its people at once',
    params: idParams,
    body: annulmentFields,
    response: batch,
  },
});

export const correctionErrors = defineErrors({
  nothing_to_correct: {
    status: 409,
    en: 'This would change nobody’s day.',
    pt: 'Este ajuste não mudaria o dia de ninguém.',
  },
});
