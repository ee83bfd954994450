import type { IconName } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { ChoiceChips } from '../forms/Chips';
import type { Option } from '../forms/control-props';
import { Dialog } from '../modals/Dialog';
import { FilterButton } from './FilterButton';

interface Props<Choice extends string> {
  icon: IconName;
  name: string;
  options: Option<Choice>[];
  value: Choice | undefined;
  onChange(choice: NoInfer<Choice> | undefined): void;
  /** Offers no filter as a choice, such as "All teams". */
  allLabel?: string;
}

export function ChoiceFilter<Choice extends string>({
  icon,
  name,
  options,
  value,
  onChange,
  allLabel,
}: Props<Choice>): ReactNode {
  const [open, setOpen] = useState(false);
  const choices: Option<Choice | ''>[] = allLabel ? [{ value: '', label: allLabel }, ...options] : options;
  const chosen = choices.find((choice) => choice.value === (value ?? ''));

  function choose(choice: Choice | ''): void {
    setOpen(false);
    onChange(choice || undefined);
  }
  return (
    <>
      <FilterButton
        icon={icon}
        name={name}
        value={chosen?.label ?? '…'}
        unset={!value}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={name} onClose={() => setOpen(false)}>
          <ChoiceChips hideLabel label={name} options={choices} value={value ?? ''} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}
