import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { Keyboard } from "react-native";

/** FlashList would otherwise hold the old first row in place, and hide a new one above it. */
const LET_ROWS_MOVE = { disabled: true };

/** Points beyond the display in which rows are ready. FlashList's default differs by platform. */
const DRAWN_AHEAD = 250;

interface Props<Item> extends FlashListProps<Item> {
  /** Names the search, filter and order. When it changes, the list returns to its top. */
  view?: string;
}

export function LongList<Item>({ view, ...props }: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (view) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);
  return (
    <FlashList
      ref={list}
      tabIndex={0}
      drawDistance={DRAWN_AHEAD}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
}
