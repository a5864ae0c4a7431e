import { type RefObject, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

interface OpenRowScroll<Item> {
  listProps: Pick<FlatListProps<Item>, 'onScrollToIndexFailed' | 'onContentSizeChange'> & {
    ref: RefObject<FlatList<Item> | null>;
  };
  /** Call it when a row is pressed, so that the row stays under the pointer. */
  skipScroll: (id: string) => void;
}

/** Scrolls a queue to its open item once per `openId`. `rowIndex` is negative while the item is not loaded. */
export function useOpenRowScroll<Item>(openId: string | undefined, rowIndex: number): OpenRowScroll<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const scrolledId = useRef<string>(undefined);

  function scrollToOpenRow(): void {
    if (rowIndex < 0 || scrolledId.current === openId || listRef.current === null) return;
    scrolledId.current = openId;
    listRef.current.scrollToIndex({ index: rowIndex, viewPosition: 0.5 });
  }

  const handleOpenRowChange = useEffectEvent(scrollToOpenRow);
  useEffect(() => handleOpenRowChange(), [openId, rowIndex]);

  return {
    listProps: {
      ref: listRef,
      // A row that is not yet measured is tried again when more rows have rendered.
      onScrollToIndexFailed({ index, averageItemLength }) {
        scrolledId.current = undefined;
        listRef.current?.scrollToOffset({ offset: index * averageItemLength });
      },
      onContentSizeChange: () => void requestAnimationFrame(scrollToOpenRow),
    },
    skipScroll: useCallback((id) => void (scrolledId.current = id), []),
  };
}
