import { formatBalance } from '@batente/domain';
import { useTheme } from '@batente/ui';
import type { ComponentProps, ReactNode } from 'react';
import { Text } from 'react-native-paper';

export function SignedHours({
  minutes,
  variant,
}: { minutes: number } & Pick<ComponentProps<typeof Text>, 'variant'>): ReactNode {
  const { ink } = useTheme().tones[minutes > 0 ? 'success' : minutes < 0 ? 'error' : 'neutral'];
  return (
    <Text variant={variant} style={{ color: ink, fontVariant: ['tabular-nums'] }}>
      {formatBalance(minutes)}
    </Text>
  );
}
