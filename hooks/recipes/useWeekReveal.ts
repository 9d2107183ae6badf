import { useRef } from 'react';
import { Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export interface WeekCardHandle {
  expandCard: () => void;
  getView: () => View | null;
}

/** `revealWeek` expands a registered week and scrolls to its offset in `contentRef`. */
export function useWeekReveal() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const handlesRef = useRef<(WeekCardHandle | null)[]>([]);

  function registerWeek(index: number, handle: WeekCardHandle | null): void {
    handlesRef.current[index] = handle;
  }

  function revealWeek(index: number): void {
    const handle = handlesRef.current[index];
    if (!handle || !contentRef.current) return;
    Keyboard.dismiss();
    handle.expandCard();
    handle
      .getView()
      ?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y })
      );
  }

  return { scrollRef, contentRef, registerWeek, revealWeek };
}
