import { Button, Icon, type IconName, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Quiet } from '../Quiet';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress(): void; busy?: boolean };
}

export function EmptyState({
  icon,
  title,
  text,
  action,
  children,
}: EmptyStateProps & { children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={44} color={colors.primary} />
      </View>
      <Text variant="titleMedium" style={{ textAlign: 'center' }}>
        {title}
      </Text>
      {text ? <Quiet centered>{text}</Quiet> : null}
      {action && (
        <Button busy={action.busy} onPress={action.onPress} style={{ marginTop: 8 }}>
          {action.label}
        </Button>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: 8,
    maxWidth: 400,
    width: '100%',
    paddingVertical: 40,
  },
  disc: { padding: 20, borderRadius: 48, marginBottom: 8 },
});
