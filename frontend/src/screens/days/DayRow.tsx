import { type DayMark, PUNCH_FLAGS, wallClock } from '@batente/domain';
import { Icon, type IconName, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { PunchFlags } from '../../components/punches/PunchFlags';
import { SyncChip } from '../../components/punches/SyncChip';
import { Quiet } from '../../components/Quiet';
import type { TimelineDay } from '../../hooks/days';
import { useFormats } from '../../i18n/formats';
import { JustificationChip, openRequestOf } from '../justifications/JustificationChip';
import { DateColumn } from './DateColumn';
import { DayChips } from './DayChips';
import { lookOf } from './mark-looks';

/** A time that does not count is struck through. */
function TimeChip({
  time,
  meaning,
  tone,
  icon,
}: {
  time: string;
  meaning?: string;
  tone: Tone;
  icon: IconName;
}): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View
      role="img"
      aria-label={meaning ? `${meaning} ${time}` : time}
      style={[styles.time, { borderColor: colors.outlineVariant }]}
    >
      <Icon name={icon} size={15} color={tones[tone].ink} />
      <Text variant="labelLarge" style={tone === 'neutral' && styles.struck}>
        {time}
      </Text>
    </View>
  );
}

/** Each entry with its exit, so that a narrow row wraps between pairs. */
function stretchesOf(marks: DayMark[]): DayMark[][] {
  const starts = marks.flatMap(({ kind }, index) => (index === 0 || kind === 'entry' ? index : []));
  return starts.map((start, index) => marks.slice(start, starts[index + 1]));
}

export function DayRow({
  day,
  isToday,
  onPress,
}: {
  day: TimelineDay;
  isToday: boolean;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation('timeline');
  const { colors } = useTheme();
  const { duration } = useFormats();
  const { date, status, marks, unlisted, shift } = day;
  const flags = PUNCH_FLAGS.filter((flag) => marks.some(({ punch }) => punch?.flags.includes(flag)));
  const request = openRequestOf(day);

  return (
    <Card
      onPress={onPress}
      stripe={status === 'absent' ? 'error' : undefined}
      style={isToday && { borderWidth: 2, borderColor: colors.primary, padding: 14 }}
    >
      <DateColumn date={date}>
        <Row>
          <DayChips day={day} holiday={day.holiday} />
          {status === null && <Quiet>{shift ? t('scheduled', shift) : t('unread')}</Quiet>}
          {day.workedMin > 0 && <Quiet>{t('worked', { time: duration(day.workedMin) })}</Quiet>}
        </Row>
        {marks.length > 0 && (
          <Row>
            {stretchesOf(marks).map((stretch, position) => (
              <Row key={position} style={{ flexShrink: 1 }}>
                {stretch.map((mark, index) => (
                  <TimeChip
                    key={index}
                    time={mark.time}
                    meaning={t(`marks.${mark.kind}`)}
                    {...lookOf(mark)}
                  />
                ))}
              </Row>
            ))}
            <PunchFlags punch={{ flags, at: date }} />
          </Row>
        )}
        {unlisted.map((punch) => (
          <Row key={punch.id}>
            <TimeChip
              time={wallClock(day.timezone, punch.at).time}
              tone={punch.state === 'failed' ? 'neutral' : 'info'}
              icon="cellphone"
            />
            <SyncChip punch={punch} />
          </Row>
        ))}
        {request && (
          <Row>
            <JustificationChip state={request} named />
          </Row>
        )}
      </DateColumn>
    </Card>
  );
}

const styles = StyleSheet.create({
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 26,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: 8,
  },
  struck: { textDecorationLine: 'line-through' },
});
