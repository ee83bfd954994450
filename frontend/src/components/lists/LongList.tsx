import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { LongListProps } from './long-list-props';

export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  return <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} />;
}
