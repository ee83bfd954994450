import { versionDate } from '@batente/domain';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { DefaultValues, FieldValues, Path, PathValue } from 'react-hook-form';
import type { z } from 'zod';
import { useToday } from '../../hooks/time';
import { type Form, useForm } from '../forms/use-form';

export type VersionedForm<Input extends FieldValues, Output> = Form<Input, Output> & {
  /** The fields that were not edited then show what holds on that date, so that saving changes only what was edited. */
  moveToDate(date: string): void;
};

interface Options<Input, Output> {
  /** Undefined for a new one. */
  record: { name: string; revision?: string } | undefined;
  valuesOn(date: string): Partial<Input>;
  /** Fields that all count as edited if one of them is. */
  together?: string[];
  save(values: Output): unknown;
}

/** The form of a record that has dated versions, such as a schedule. It opens on today's. */
export function useVersionedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  { record, valuesOn, together = [], save }: NoInfer<Options<Input, Output>>,
): VersionedForm<Input, Output> {
  const today = useToday();
  const stored: FieldValues = {
    ...valuesOn(today),
    name: record?.name ?? '',
    effectiveOn: today,
    revision: record?.revision,
  };
  const form = useForm(schema, stored as DefaultValues<Input>, save);
  const dateField = 'effectiveOn' as Path<Input>;
  const shown = useRef(valuesOn(form.stored.effectiveOn));
  const edited = useRef(new Set<string>());
  const set = (name: string, value: unknown): void =>
    form.setValue(name as Path<Input>, value as PathValue<Input, Path<Input>>);

  function noteEdits(): void {
    const typed = form.getValues();
    for (const [name, value] of Object.entries(shown.current)) {
      if (hashKey([typed[name]]) === hashKey([value])) continue;
      for (const each of together.includes(name) ? together : [name]) edited.current.add(each);
    }
  }

  // A form with no edits follows the record, as when one of its versions is removed.
  const followRecord = useEffectEvent(() => {
    noteEdits();
    const { name, revision } = form.getValues();
    if (revision === form.stored.revision || edited.current.size > 0 || name !== form.stored.name) return;
    form.reset(form.stored);
    shown.current = valuesOn(form.stored.effectiveOn);
  });
  useEffect(() => followRecord(), [form.stored.revision]);

  function moveToDate(date: string): void {
    set(dateField, date);
    if (!versionDate.safeParse(date).success) return;
    form.clearErrors(dateField);
    noteEdits();
    shown.current = valuesOn(date);
    for (const [name, value] of Object.entries(shown.current))
      if (!edited.current.has(name)) set(name, value);
  }
  return { ...form, moveToDate };
}
