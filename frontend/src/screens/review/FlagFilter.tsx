import { PUNCH_FLAGS, type PunchQuery } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { FilterButton } from '../../components/lists/FilterButton';
import { Dialog } from '../../components/modals/Dialog';

export const FLAG_CHOICES = ['any', ...PUNCH_FLAGS] as const;
const CHOICES = ['all', ...FLAG_CHOICES] as const;
type Choice = (typeof CHOICES)[number];

interface Props {
  flag: PunchQuery['flag'];
  onChange(flag: PunchQuery['flag']): void;
}

export function FlagFilter({ flag, onChange }: Props): ReactNode {
  const { t } = useTranslation(['review', 'clock']);
  const [open, setOpen] = useState(false);
  const chosen = flag ?? 'all';
  const labelOf = (choice: Choice): string =>
    choice === 'all' || choice === 'any' ? t(`filter.${choice}`) : t(`clock:flags.${choice}`);

  function choose(choice: Choice): void {
    setOpen(false);
    onChange(choice === 'all' ? undefined : choice);
  }
  return (
    <>
      <FilterButton
        icon="flag-outline"
        name={t('filter.title')}
        value={labelOf(chosen)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('filter.title')} onClose={() => setOpen(false)}>
          <ChoiceChips
            hideLabel
            label={t('filter.title')}
            value={chosen}
            onChange={choose}
            options={CHOICES.map((value) => ({ value, label: labelOf(value) }))}
          />
        </Dialog>
      )}
    </>
  );
}
