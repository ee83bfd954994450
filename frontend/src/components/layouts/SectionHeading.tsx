import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="titleMedium">
      {children}
    </Text>
  );
}
