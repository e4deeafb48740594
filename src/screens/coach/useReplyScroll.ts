import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import { spacing } from '../../config/theme';

interface ReplyScroll<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  onListLayout(event: LayoutChangeEvent): void;
  /** For the row of the newest reply. */
  onReplyLayout(event: LayoutChangeEvent): void;
}

/** Scrolls an inverted list to a sent message, then to the first line of a tall reply. */
export function useReplyScroll<Item>(isSending: boolean): ReplyScroll<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const listHeight = useRef(0);
  const isReplyExpected = useRef(false);

  useEffect(() => {
    if (isSending) {
      isReplyExpected.current = true;
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isSending]);

  return {
    listRef,
    onListLayout(event) {
      listHeight.current = event.nativeEvent.layout.height;
    },
    onReplyLayout(event) {
      const hiddenHeight = event.nativeEvent.layout.height - listHeight.current;
      if (isReplyExpected.current && hiddenHeight > 0) {
        listRef.current?.scrollToOffset({ offset: hiddenHeight + spacing.gap, animated: false });
      }
      isReplyExpected.current = false;
    },
  };
}
