import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../layouts/Row';
import { TimeField } from './fields';

/** The `fromTime` and `toTime` of a form that can cover part of a day. */
export function HoursFields<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation('leaves');
  return (
    <Row style={styles.pair}>
      {(['fromTime', 'toTime'] as const).map((name) => (
        <TimeField
          key={name}
          control={control}
          name={name as Path<Values>}
          label={t(name)}
          style={styles.time}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  time: { flexGrow: 1, flexBasis: 120 },
});
