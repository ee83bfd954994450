import { type CycleShift, cycleShift, errorText } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLanguage } from '../../i18n/formats';
import { DateTimeInput } from '../forms/DateTimeInput';
import { NumberInput } from '../forms/NumberInput';

interface Props {
  /** Tells several shifts apart for screen readers, such as "Monday". */
  name?: string;
  value: CycleShift;
  onChange(shift: CycleShift): void;
  withBreak: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ShiftInput({ name, value: shift, onChange, withBreak, style }: Props): ReactNode {
  const { t } = useTranslation('schedules');
  const language = useLanguage();
  const issues = cycleShift.safeParse(shift).error?.issues ?? [];
  const spoken = (label: string): string => (name ? `${name}: ${label}` : label);

  function errorOf(field: keyof CycleShift): string | undefined {
    const code = issues.find(({ path }) => path[0] === field)?.message;
    return code && errorText(code, language);
  }

  const timeInput = (field: 'start' | 'end' | 'breakStart', hint?: string): ReactNode => (
    <DateTimeInput
      mode="time"
      label={t(`shift.${field}`)}
      spokenLabel={spoken(t(`shift.${field}`))}
      value={shift[field] ?? ''}
      onChange={(time) => onChange({ ...shift, [field]: field === 'breakStart' ? time || null : time })}
      error={errorOf(field)}
      hint={hint}
      style={styles.input}
    />
  );

  return (
    <View style={[styles.shift, style]}>
      <View style={styles.pair}>
        {timeInput('start')}
        {timeInput('end', shift.end <= shift.start ? t('shift.nextDay') : undefined)}
      </View>
      {withBreak && (
        <View style={styles.pair}>
          <NumberInput
            label={t('shift.breakMin')}
            aria-label={spoken(t('shift.breakMin'))}
            value={shift.breakMin ?? null}
            onChange={(breakMin) => onChange({ ...shift, breakMin })}
            error={errorOf('breakMin')}
            style={styles.input}
          />
          {timeInput('breakStart')}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shift: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 6 },
  pair: { flexDirection: 'row', gap: 12, flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  input: { flex: 1 },
});
