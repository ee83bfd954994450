import {
  formatDate,
  type Rota,
  type RotaCell,
  type RotaPerson,
  type ShiftChange,
  swapChanges,
} from '@batente/domain';
import { Notice } from '@batente/ui';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fieldset } from '../../components/layouts/Fieldset';
import { DetailRow } from '../../components/lists/DetailRow';
import { useFormats } from '../../i18n/formats';
import { DayDialog } from './DayDialog';
import { ShiftChangesDialog } from './ShiftChangesDialog';
import { useRotaWords } from './use-rota-words';

/** A pressed day keeps its rota, since the other day of a swap may be in another week. */
interface PressedDay extends RotaCell {
  rota: Rota;
  person: RotaPerson;
}

type Editing = { step: 'day'; first: PressedDay } | { step: 'swap'; first: PressedDay; second?: PressedDay };

interface RotaEditing {
  /** Stays the same function for as long as the rota does. */
  press(cell: RotaCell): void;
  /** The first day of a swap. */
  chosen: RotaCell | undefined;
  /** The dialog or the instruction of the current step. */
  prompt: ReactNode;
}

function SwapDialog({
  changes,
  people,
  onClose,
}: {
  changes: ShiftChange[];
  people: RotaPerson[];
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('rota');
  const formats = useFormats();
  const words = useRotaWords();
  return (
    <ShiftChangesDialog
      title={t('swap.title')}
      changes={changes}
      submitLabel={t('swap.confirm')}
      onClose={onClose}
    >
      {people.map(({ id, name }) => (
        <Fieldset key={id} legend={name}>
          {changes
            .filter(({ personId }) => personId === id)
            .sort((a, b) => a.date.localeCompare(b.date))
            .map(({ date, shift }) => (
              <DetailRow key={date} label={formats.date(date, 'EEEE, dd/MM')} value={words.hours(shift)} />
            ))}
        </Fieldset>
      ))}
    </ShiftChangesDialog>
  );
}

/** Pressing a day opens it. From there a swap waits for a second day, and then asks. */
export function useRotaEditing(rota: Rota | undefined): RotaEditing {
  const { t } = useTranslation(['rota', 'common']);
  const [editing, setEditing] = useState<Editing>();
  const close = (): void => setEditing(undefined);

  const press = useCallback(
    (cell: RotaCell) => {
      const person = rota?.people.find(({ id }) => id === cell.personId);
      if (!rota || !person) return;
      const day = { ...cell, rota, person };
      setEditing((current) =>
        current?.step === 'swap' ? { ...current, second: day } : { step: 'day', first: day },
      );
    },
    [rota],
  );

  if (editing?.step !== 'swap') {
    const prompt = editing && (
      <DayDialog
        {...editing.first}
        onSwap={() => setEditing({ step: 'swap', first: editing.first })}
        onClose={close}
      />
    );
    return { press, chosen: undefined, prompt };
  }

  const { first, second } = editing;
  const changes = second && swapChanges([second.rota, first.rota], first, second);
  if (second && changes?.length) {
    const people = first.personId === second.personId ? [first.person] : [first.person, second.person];
    return { press, chosen: first, prompt: <SwapDialog changes={changes} people={people} onClose={close} /> };
  }
  const instruction = t('swap.choose', { name: first.person.name, date: formatDate(first.date) });
  const prompt = (
    <Notice
      icon="swap-horizontal"
      tone={second ? 'warning' : 'info'}
      title={second && t(changes ? 'swap.same' : 'swap.unavailable')}
      action={{ label: t('common:cancel'), onPress: close }}
    >
      {instruction}
    </Notice>
  );
  return { press, chosen: first, prompt };
}
