import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Position, Room } from '@/domain/room/room';
import {
  findItemAt,
  isInsideRoom,
  panViewport,
  toRoomPosition,
  type CanvasLayout,
  type Point,
} from '@/domain/room/roomCanvas';
import { clampToRoom, type LayoutItem } from '@/domain/room/roomLayout';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { useCanWrite } from '../billing/useEntitlement';
import { useCanvasZoom, type CanvasZoom } from './useCanvasZoom';
import { useMoveItem } from './useRoomMutations';

export interface DragState {
  pressedItemId: SharedValue<string | null>;
  /** The item that is drawn at (`xCm`, `yCm`) instead of its stored position. */
  itemId: SharedValue<string | null>;
  xCm: SharedValue<number>;
  yCm: SharedValue<number>;
}

interface CanvasGestureOptions {
  growId: string;
  room: Room;
  layout: CanvasLayout;
  items: LayoutItem[];
  onTapItem: (item: LayoutItem) => void;
}

interface CanvasGestures extends Omit<CanvasZoom, 'pinch'> {
  gesture: ComposedGesture;
  drag: DragState;
}

/** Below the distance at which a native scroll view takes the touch: 8 on Android, 10 on iOS. */
const PAN_ACTIVATION_DISTANCE = 6;

/**
 * One finger drags the item under it. On the empty floor it pans a zoomed canvas,
 * and otherwise scrolls the page. Two fingers zoom. React renders only after a gesture.
 */
export function useCanvasGestures({
  growId,
  room,
  layout,
  items,
  onTapItem,
}: CanvasGestureOptions): CanvasGestures {
  const draggableItems = useCanWrite() ? items : [];
  const potItems = items.filter(item => item.kind === 'pot');
  const { pinch, viewport, settledZoom, resetZoom } = useCanvasZoom(layout);
  const dragStart = useSharedValue<{
    item: LayoutItem;
    pointer: Position;
  } | null>(null);
  const pressedItemId = useSharedValue<string | null>(null);
  const itemId = useSharedValue<string | null>(null);
  const xCm = useSharedValue(0);
  const yCm = useSharedValue(0);
  const moveItem = useMoveItem(growId, () => itemId.set(null));

  // A dropped item stays where it is until `items` holds its new position.
  useEffect(() => itemId.set(null), [itemId, items]);

  function dropItem(
    item: LayoutItem,
    position: Position,
    isComplete: boolean
  ): void {
    const isAccepted = isComplete && isInsideRoom(position, room);
    const target = isAccepted
      ? clampToRoom(
          { xCm: Math.round(position.xCm), yCm: Math.round(position.yCm) },
          item,
          room
        )
      : item;
    xCm.set(withTiming(target.xCm));
    yCm.set(withTiming(target.yCm));
    if (isAccepted) moveItem.mutate({ item, position: target });
  }

  const findTouchedItem = (candidates: LayoutItem[], point: Point) => {
    'worklet';
    return findItemAt(
      candidates,
      toRoomPosition(point, viewport.get(), layout),
      MIN_TOUCH_SIZE / layout.pointsPerCm / viewport.get().zoom
    );
  };

  const pan = Gesture.Pan()
    .withTestId('room-pan')
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .maxPointers(1)
    .onTouchesDown(({ changedTouches }, stateManager) => {
      const isOnItem = changedTouches.some(touch =>
        findTouchedItem(draggableItems, touch)
      );
      if (!isOnItem && viewport.get().zoom === 1) stateManager.fail();
    })
    .onBegin(event => {
      const item = findTouchedItem(draggableItems, event);
      pressedItemId.set(item?.id ?? null);
      dragStart.set(
        item
          ? { item, pointer: toRoomPosition(event, viewport.get(), layout) }
          : null
      );
    })
    .onChange(event => {
      const start = dragStart.get();
      if (!start) {
        viewport.set(
          panViewport(
            viewport.get(),
            { x: event.changeX, y: event.changeY },
            layout
          )
        );
        return;
      }
      const pointer = toRoomPosition(event, viewport.get(), layout);
      itemId.set(start.item.id);
      xCm.set(start.item.xCm + pointer.xCm - start.pointer.xCm);
      yCm.set(start.item.yCm + pointer.yCm - start.pointer.yCm);
    })
    .onEnd((_event, isComplete) => {
      const item = dragStart.get()?.item;
      if (item && item.id === itemId.get())
        scheduleOnRN(
          dropItem,
          item,
          { xCm: xCm.get(), yCm: yCm.get() },
          isComplete
        );
    })
    .onFinalize(() => {
      pressedItemId.set(null);
    });

  const tap = Gesture.Tap()
    .withTestId('room-tap')
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onStart(event => {
      // A pot opens even where a lamp is drawn over it.
      const item =
        findTouchedItem(potItems, event) ?? findTouchedItem(items, event);
      if (item) scheduleOnRN(onTapItem, item);
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    drag: { pressedItemId, itemId, xCm, yCm },
    viewport,
    settledZoom,
    resetZoom,
  };
}
