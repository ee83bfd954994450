import { Icon, type IconName, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Quiet } from '../Quiet';

interface Props {
  title: string;
  subtitle?: string | null;
  /** Without one, the disc shows the initials of the title. */
  icon?: IconName;
  tone?: Tone;
  /** Stands at the right. */
  children?: ReactNode;
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(' ').map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** The first line of a card: a disc, a name and a quiet line below it. */
export function ItemHeading({ title, subtitle, icon, tone = 'info', children }: Props): ReactNode {
  const { ink, fill } = useTheme().tones[tone];
  return (
    <View style={styles.heading}>
      <View aria-hidden style={[styles.disc, { backgroundColor: fill }]}>
        {icon ? (
          <Icon name={icon} size={22} color={ink} />
        ) : (
          <Text variant="titleSmall" style={{ color: ink }}>
            {initialsOf(title)}
          </Text>
        )}
      </View>
      <View style={styles.words}>
        <Text variant="titleMedium">{title}</Text>
        {subtitle ? <Quiet>{subtitle}</Quiet> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
});
