import { breakOfShift, type CycleShift, MAX_CYCLE_DAYS, type Shift } from '@batente/domain';
import { Button, FieldNote } from '@batente/ui';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../../components/forms/Chips';
import { Toggle } from '../../components/forms/Toggle';
import { Row } from '../../components/layouts/Row';
import { ShiftInput } from '../../components/shifts/ShiftInput';
import { useFormats } from '../../i18n/formats';
import {
  MONDAY_TO_FRIDAY,
  OFFICE_HOURS,
  type Preset,
  presetOf,
  PRESETS,
  type ScheduleHours,
} from './presets';

const WEEK_FROM_MONDAY = [...MONDAY_TO_FRIDAY, 6, 0];

interface InputProps<Value> {
  value: Value;
  onChange(value: Value): void;
  withBreak: boolean;
}

function DayInput({
  name,
  usual,
  value,
  onChange,
  withBreak,
}: InputProps<CycleShift | null> & { name: string; usual: CycleShift }): ReactNode {
  return (
    <View style={styles.day}>
      <Toggle
        label={name}
        value={value !== null}
        onChange={(works) => onChange(works ? usual : null)}
        style={styles.name}
      />
      <View style={styles.hours}>
        {value && <ShiftInput name={name} value={value} onChange={onChange} withBreak={withBreak} />}
      </View>
    </View>
  );
}

function WeekInput({ value: days, onChange, withBreak }: InputProps<Shift[]>): ReactNode {
  const { t } = useTranslation('schedules');
  const formats = useFormats();
  const shiftOn = (weekday: number): Shift | null => days.find((day) => day.weekday === weekday) ?? null;
  const monday = shiftOn(1);

  function setShift(weekdays: number[], shift: CycleShift | null): void {
    const others = days.filter((day) => !weekdays.includes(day.weekday));
    onChange(shift ? [...others, ...weekdays.map((weekday) => ({ ...shift, weekday }))] : others);
  }
  return (
    <>
      {WEEK_FROM_MONDAY.map((weekday) => (
        <DayInput
          key={weekday}
          name={formats.weekday(weekday, 'long')}
          usual={monday ?? OFFICE_HOURS}
          value={shiftOn(weekday)}
          onChange={(shift) => setShift([weekday], shift)}
          withBreak={withBreak}
        />
      ))}
      {monday && (
        <Button kind="text" icon="content-copy" onPress={() => setShift(MONDAY_TO_FRIDAY, monday)}>
          {t('copyMonday')}
        </Button>
      )}
    </>
  );
}

function CycleInput({
  value: cycle,
  onChange,
  withBreak,
  resizable,
}: InputProps<(CycleShift | null)[]> & { resizable: boolean }): ReactNode {
  const { t } = useTranslation('schedules');
  const first = cycle.find((shift) => shift !== null) ?? OFFICE_HOURS;
  /** New days go on with the pattern that is there. */
  const lengthen = (days: number): void =>
    onChange(Array.from({ length: cycle.length + days }, (_, index) => cycle[index % cycle.length] ?? null));

  return (
    <>
      {cycle.map((shift, index) => (
        <DayInput
          key={index}
          name={t('cycle.day', { number: index + 1 })}
          usual={first}
          value={shift}
          onChange={(changed) =>
            onChange(cycle.map((each, position) => (position === index ? changed : each)))
          }
          withBreak={withBreak}
        />
      ))}
      {resizable && (
        <Row>
          <Button
            kind="text"
            icon="plus"
            disabled={cycle.length >= MAX_CYCLE_DAYS}
            onPress={() => lengthen(1)}
          >
            {t('cycle.addDay')}
          </Button>
          <Button
            kind="text"
            icon="plus"
            disabled={cycle.length + 7 > MAX_CYCLE_DAYS}
            onPress={() => lengthen(7)}
          >
            {t('cycle.addWeek')}
          </Button>
          <Button
            kind="text"
            icon="minus"
            disabled={cycle.length <= 1}
            onPress={() => onChange(cycle.slice(0, -1))}
          >
            {t('cycle.removeDay')}
          </Button>
          <Button
            kind="text"
            icon="content-copy"
            onPress={() => onChange(cycle.map((shift) => shift && first))}
          >
            {t('cycle.copyFirst')}
          </Button>
        </Row>
      )}
    </>
  );
}

interface Props {
  value: ScheduleHours;
  onChange(changes: Partial<ScheduleHours>): void;
  /** The schedule's own, which a day's break starts from. */
  breakMin: number;
  /** Offers the other kinds of schedule, and a break for each day. */
  showsMore: boolean;
  error?: string;
}

export function HoursInput({ value: hours, onChange, breakMin, showsMore, error }: Props): ReactNode {
  const { t } = useTranslation('schedules');
  const { days, cycle } = hours;
  const preset = presetOf(hours);
  const typedByPreset = useRef<Partial<Record<Preset, ScheduleHours>>>({});
  const [asksBreaks, setAsksBreaks] = useState(false);
  const withBreak = asksBreaks || (cycle ?? days).some((shift) => shift?.breakMin != null);

  function choosePreset(next: Preset): void {
    typedByPreset.current[preset] = hours;
    onChange(typedByPreset.current[next] ?? PRESETS[next]);
  }

  function setOwnBreaks(own: boolean): void {
    const convert = <S extends CycleShift>(shift: S): S => ({
      ...shift,
      breakMin: own ? breakOfShift(shift, breakMin) : null,
      breakStart: null,
    });
    setAsksBreaks(own);
    onChange({ days: days.map(convert), cycle: cycle?.map((shift) => shift && convert(shift)) ?? null });
  }

  return (
    <>
      {showsMore && (
        <ChoiceChips
          label={t('preset')}
          hint={t(`presetHints.${preset}`)}
          options={(Object.keys(PRESETS) as Preset[]).map((value) => ({
            value,
            label: t(`presets.${value}`),
          }))}
          value={preset}
          onChange={choosePreset}
        />
      )}
      {cycle ? (
        <CycleInput
          value={cycle}
          onChange={(changed) => onChange({ cycle: changed })}
          withBreak={withBreak}
          resizable={preset !== '12x36'}
        />
      ) : (
        <WeekInput value={days} onChange={(changed) => onChange({ days: changed })} withBreak={withBreak} />
      )}
      <FieldNote error={error} />
      {showsMore && (
        <Toggle label={t('ownBreaks')} hint={t('ownBreaksHint')} value={withBreak} onChange={setOwnBreaks} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 24 },
  name: { flexGrow: 1, flexBasis: 180, marginTop: 8 },
  hours: { flexGrow: 20, flexShrink: 1, flexBasis: 250 },
});
