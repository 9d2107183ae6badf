import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's `onLayout` holds the index of its render, and throws when it runs after the list
 * has shrunk below that index. This cell passes a late event to its current handler instead.
 */
function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...viewProps} onLayout={event => currentHandler.current?.(event)} />
  );
}

interface AppListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList from which items can be removed safely. */
export function AppList<Item>(props: AppListProps<Item>) {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
