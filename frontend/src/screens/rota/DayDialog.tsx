import {
  type CycleShift,
  cycleShift,
  dayOfDate,
  isAway,
  plainShift,
  type Rota,
  type RotaPerson,
  type RotaShift,
  shiftOfDay,
  warningsOn,
} from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { Row } from '../../components/layouts/Row';
import { Fact } from '../../components/lists/Fact';
import { ShiftInput } from '../../components/shifts/ShiftInput';
import { useWarningText } from '../../components/shifts/use-warning-text';
import { useResetShift } from '../../hooks/rota';
import { useFormats } from '../../i18n/formats';
import { MARKS } from './grid-layout';
import { ShiftChangesDialog } from './ShiftChangesDialog';
import { useRotaWords } from './use-rota-words';

const MAX_OFFERED_SHIFTS = 5;
const OFFICE_SHIFT = { start: '08:00', end: '17:00', breakMin: 60 };

/** The day's own shift, the person's other ones, and then their colleagues'. */
function shiftsToOffer(rota: Rota, person: RotaPerson, own: RotaShift | null): RotaShift[] {
  const usual = person.days.map((day) => day && shiftOfDay(rota, day));
  return [...new Set([own, ...usual, ...rota.shifts])]
    .filter((shift) => shift !== null)
    .slice(0, MAX_OFFERED_SHIFTS);
}

interface Props {
  rota: Rota;
  person: RotaPerson;
  date: string;
  onSwap(): void;
  onClose(): void;
}

export function DayDialog({ rota, person, date, onSwap, onClose }: Props): ReactNode {
  const { t } = useTranslation(['rota', 'common']);
  const formats = useFormats();
  const words = useRotaWords();
  const describeWarning = useWarningText();
  const reset = useResetShift();
  const day = person.days[dayOfDate(date) - dayOfDate(rota.from)] ?? {};
  const own = shiftOfDay(rota, day);
  const [offered] = useState(() => shiftsToOffer(rota, person, own));
  // An index into `offered`, 'off' or 'other'.
  const [choice, setChoice] = useState(own ? '0' : 'off');
  const [typed, setTyped] = useState<CycleShift>(offered[0] ?? OFFICE_SHIFT);
  const shift = choice === 'other' ? plainShift(typed) : (offered[Number(choice)] ?? null);
  const isValid = shift === null || cycleShift.safeParse(shift).success;

  function labelOf(option: RotaShift): string {
    const hours = words.hours(option);
    const hasTwin = offered.some((other) => other !== option && words.hours(other) === hours);
    return hasTwin ? `${hours}, ${t('break', { time: formats.duration(option.breakMin) })}` : hours;
  }

  return (
    <ShiftChangesDialog
      title={person.name}
      changes={isValid ? [{ personId: person.id, date, shift }] : null}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <Fact icon="calendar-blank-outline">{formats.longDate(date)}</Fact>
      {day.holiday ? <Fact icon={MARKS.holiday}>{t('holiday', { name: day.holiday })}</Fact> : null}
      {day.leave && <Fact icon={MARKS[day.leave]}>{t(`leave.${day.leave}`)}</Fact>}
      <ChoiceChips
        label={t('edit.plan')}
        options={[
          ...offered.map((option, index) => ({ value: String(index), label: labelOf(option) })),
          { value: 'off', label: t('dayOff') },
          { value: 'other', label: t('edit.otherHours') },
        ]}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'other' && <ShiftInput value={typed} onChange={setTyped} withBreak />}
      {shift && !own && !day.changed && (
        <Fact icon="information-outline">{t(day.holiday ? 'edit.holidayPay' : 'edit.notOvertime')}</Fact>
      )}
      <Row>
        {!isAway(day) && (
          <Button kind="text" icon="swap-horizontal" onPress={onSwap}>
            {t('edit.swap')}
          </Button>
        )}
        {day.changed && (
          <Button
            kind="text"
            icon="undo"
            busy={reset.isPending}
            onPress={() => reset.mutate({ params: { id: person.id, date } }, { onSuccess: onClose })}
          >
            {t('edit.reset')}
          </Button>
        )}
      </Row>
      {warningsOn(person, date).map((warning) => (
        <Fact key={warning.code} icon={MARKS.warning}>
          {describeWarning(warning)}
        </Fact>
      ))}
    </ShiftChangesDialog>
  );
}
