import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Position } from '@/domain/room/room';
import type { Size } from '@/domain/room/roomLayout';
import type { DragState } from '@/hooks/room/useCanvasGestures';

/** What every item on the canvas needs to position and draw itself. */
export interface CanvasState {
  drag: DragState;
  pointsPerCm: number;
  zoom: number;
}

interface CanvasItemProps extends PropsWithChildren {
  canvas: CanvasState;
  item: Position & { id: string };
  size: Size;
  testID?: string;
}

/** Centres `children` on the item's position in the room, or on the drag position while it is dragged. */
export function CanvasItem({
  canvas,
  item,
  size,
  testID,
  children,
}: CanvasItemProps) {
  const { id, xCm, yCm } = item;
  const { pointsPerCm } = canvas;
  const { itemId, xCm: dragXCm, yCm: dragYCm } = canvas.drag;
  const width = size.widthCm * pointsPerCm;
  const height = size.depthCm * pointsPerCm;
  const positionStyle = useAnimatedStyle(() => {
    const isDragged = itemId.get() === id;
    return {
      transform: [
        {
          translateX:
            (isDragged ? dragXCm.get() : xCm) * pointsPerCm - width / 2,
        },
        {
          translateY:
            (isDragged ? dragYCm.get() : yCm) * pointsPerCm - height / 2,
        },
      ],
    };
  });
  return (
    <Animated.View
      testID={testID}
      style={[styles.item, { width, height }, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', top: 0, left: 0 },
});
