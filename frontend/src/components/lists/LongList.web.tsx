import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './long-list-props';

/** FlashList reuses rows out of order, which Tab and a browser's screen reader would follow. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  return <FlatList {...props} windowSize={5} scrollEventThrottle={16} />;
}
