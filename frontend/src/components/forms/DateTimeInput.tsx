import { formatDate } from '@batente/domain';
import { Icon } from '@batente/ui';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { IconButton } from '../IconButton';
import type { DateTimeInputProps } from './control-props';
import { Outline } from './Outline';
import { SystemPicker } from './SystemPicker';

export function DateTimeInput({
  mode,
  value,
  onChange,
  spokenLabel,
  ...outline
}: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const shown = isDate ? formatDate(value) : value;
  const open = (): void => setOpenedAt(value ? parseISO(isDate ? value : `2000-01-01T${value}`) : new Date());

  function finish(picked: Date | null): void {
    setOpenedAt(null);
    if (picked) onChange(format(picked, isDate ? 'yyyy-MM-dd' : 'HH:mm'));
  }
  return (
    <Outline {...outline}>
      <View style={styles.row}>
        <TouchableRipple
          role="button"
          aria-label={spokenLabel ?? outline.label}
          aria-valuetext={shown}
          onPress={open}
          style={[styles.row, styles.opener]}
        >
          <>
            <Icon name={isDate ? 'calendar-outline' : 'clock-outline'} />
            <Text variant="bodyLarge">{shown}</Text>
          </>
        </TouchableRipple>
        {isDate && value ? <IconButton icon="close" label={t('clear')} onPress={() => onChange('')} /> : null}
      </View>
      {openedAt && <SystemPicker title={outline.label} mode={mode} initial={openedAt} onFinish={finish} />}
    </Outline>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  opener: { flex: 1, gap: 8, minHeight: 48, paddingHorizontal: 12 },
});
