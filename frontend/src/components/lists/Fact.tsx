import { Icon, type IconName } from '@batente/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Quiet } from '../Quiet';

/** One line of a card, led by its icon. */
export function Fact({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  return (
    <View style={{ flexDirection: 'row', gap: 8 }}>
      <Icon name={icon} size={18} />
      <Quiet>{children}</Quiet>
    </View>
  );
}
