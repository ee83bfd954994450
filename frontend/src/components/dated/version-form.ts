import { versionDate } from '@batente/domain';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import type { Form } from '../forms/use-form';

/**
 * Moves the form of a versioned record to another date. The fields that were not edited then show what holds on that
 * date, so that saving changes only what was edited. Fields in `together` count as edited if one of them is.
 */
export function useMoveToDate<Input extends FieldValues, Output>(
  form: Form<Input, Output>,
  valuesOn: (date: string) => NoInfer<Partial<Input>>,
  together: string[] = [],
): (date: string) => void {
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

  return (date) => {
    set(dateField, date);
    if (!versionDate.safeParse(date).success) return;
    form.clearErrors(dateField);
    noteEdits();
    shown.current = valuesOn(date);
    for (const [name, value] of Object.entries(shown.current))
      if (!edited.current.has(name)) set(name, value);
  };
}
