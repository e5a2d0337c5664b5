import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { CardCell, contentPadding } from '@/design-system';

// Covers a full list of nutrients. Unmounted or recycled rows would break the screen reader order.
const DRAW_DISTANCE = 2000;

interface CardListProps<Item> extends Pick<FlashListProps<Item>, 'refreshControl'> {
  items: readonly Item[];
  renderRow(item: Item): ReactNode;
  header: ReactElement;
  footer?: ReactElement;
}

/** A screen's scrolling content: a header, one card of rows, and a footer. Rows hold no state. */
export function CardList<Item>({
  items,
  renderRow,
  header,
  footer,
  refreshControl,
}: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <CardCell index={index} itemCount={items.length}>
          {renderRow(item)}
        </CardCell>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      contentContainerStyle={contentPadding}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
