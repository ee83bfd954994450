import { useTheme } from '@batente/ui';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Dialog } from '../modals/Dialog';

interface Props {
  title: string;
  mode: 'date' | 'time';
  initial: Date;
  onFinish(picked: Date | null): void;
}

/** Android's picker is a dialog of its own. The iPhone's is a bare wheel, which needs one around it. */
export function SystemPicker({ title, mode, initial, onFinish }: Props): ReactNode {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const [picked, setPicked] = useState(initial);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={initial}
        is24Hour
        onValueChange={(_event, date) => onFinish(date)}
        onDismiss={() => onFinish(null)}
      />
    );
  }
  return (
    <Dialog
      title={title}
      onClose={() => onFinish(null)}
      action={{ label: t('apply'), onPress: () => onFinish(picked) }}
    >
      <DateTimePicker
        mode={mode}
        value={picked}
        display="spinner"
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setPicked(date)}
      />
    </Dialog>
  );
}
