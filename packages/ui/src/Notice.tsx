import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { layout, type Tone, useTheme } from './theme';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  children: string;
  action?: { label: string; onPress(): void; busy?: boolean; kind?: 'outlined' };
}

/** A tinted message that stays on the page. */
export function Notice({ tone = 'info', icon = ICONS[tone], title, children, action }: Props): ReactNode {
  const { ink, fill } = useTheme().tones[tone];
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        {title ? (
          <Text variant="titleSmall" style={{ color: ink }}>
            {title}
          </Text>
        ) : null}
        <Text variant="bodyMedium" style={{ color: ink }}>
          {children}
        </Text>
        {action && (
          <Button kind={action.kind} busy={action.busy} onPress={action.onPress} style={styles.action}>
            {action.label}
          </Button>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: layout.radius },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: 8 },
});
