import type { ReactElement } from 'react';

/** What FlashList and FlatList both take. */
export interface LongListProps<Item> {
  data: Item[];
  keyExtractor(item: Item): string;
  renderItem(row: { item: Item; index: number }): ReactElement;
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
  onEndReached: (() => void) | undefined;
  onEndReachedThreshold: number;
  keyboardShouldPersistTaps: 'handled';
}
