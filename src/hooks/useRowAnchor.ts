import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import type { RefObject } from 'react';

function topOf<Item>(list: FlashListRef<Item>, item: Item): number | undefined {
  return list.getLayout(list.props.data?.indexOf(item) ?? -1)?.y;
}

/**
 * Keeps one row still on the screen while rows come or go above it. The list's
 * own anchoring holds the first visible row, which is not the one under the
 * finger when the Pinned section is in view.
 */
export function useRowAnchor<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
) {
  const anchor = useRef<{ item: Item; screenY: number }>(undefined);

  const holdRow = useCallback(
    (item: Item) => {
      const list = listRef.current;
      const top = list ? topOf(list, item) : undefined;
      if (list && top !== undefined) {
        anchor.current = {
          item,
          screenY: top - list.getAbsoluteLastScrollOffset(),
        };
      }
    },
    [listRef],
  );

  const restoreRow = useCallback(() => {
    const list = listRef.current;
    const held = anchor.current;
    anchor.current = undefined;
    const top = list && held ? topOf(list, held.item) : undefined;
    if (list && held && top !== undefined) {
      const offset = Math.max(0, top - held.screenY);
      list.scrollToOffset({ offset, animated: false });
    }
  }, [listRef]);

  return { holdRow, restoreRow };
}
