import { type Checklist, type ChecklistFields, type checklistFields, isSameName } from '@batente/domain';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ChoiceChips } from '../../components/forms/Chips';
import { useField } from '../../components/forms/fields';

interface Props {
  control: Control<z.input<typeof checklistFields>, unknown, ChecklistFields>;
  index: number;
  checklist: Checklist;
  onChosen(): void;
}

/** Appears once an item that has files is given another name. */
export function RenameChoice({ control, index, checklist, onChosen }: Props): ReactNode {
  const { t } = useTranslation('checklists');
  const [id, docType = ''] = useWatch({ control, name: [`items.${index}.id`, `items.${index}.docType`] });
  const { value, onChange } = useField({ control, name: `items.${index}.askAgain` }, null as boolean | null);
  const stored = checklist.items.find((item) => item.id === id);
  if (!stored?.hasFiles || isSameName(stored.docType, docType)) return null;

  const choice = value === null ? 'undecided' : value ? 'different' : 'same';
  return (
    <ChoiceChips<typeof choice>
      label={t('rename.question', { name: stored.docType })}
      value={choice}
      onChange={(chosen) => {
        onChange(chosen === 'different');
        onChosen();
      }}
      options={[
        { value: 'same', label: t('rename.same') },
        { value: 'different', label: t('rename.different') },
      ]}
      hint={choice === 'undecided' ? undefined : t(`rename.${choice}Hint`)}
    />
  );
}
