import { useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  DEFAULT_VIEWPORT,
  panViewport,
  zoomViewport,
  type CanvasLayout,
  type Point,
  type Viewport,
} from '@/domain/room/roomCanvas';

export interface CanvasZoom {
  pinch: PinchGesture;
  viewport: SharedValue<Viewport>;
  /** The zoom at the end of the last pinch. */
  settledZoom: number;
  resetZoom: () => void;
}

/** Two fingers zoom the canvas, and pan it as they move. */
export function useCanvasZoom(layout: CanvasLayout): CanvasZoom {
  const [settledZoom, setSettledZoom] = useState(1);
  const viewport = useSharedValue(DEFAULT_VIEWPORT);
  const isPinching = useSharedValue(false);
  const lastFocalPoint = useSharedValue<Point | null>(null);

  const pinch = Gesture.Pinch()
    .withTestId('room-pinch')
    .onTouchesMove(({ numberOfTouches }, stateManager) => {
      if (numberOfTouches !== 2 || isPinching.get()) return;
      isPinching.set(true);
      // At its own threshold, the page would already have taken a vertical pinch for a scroll.
      stateManager.activate();
    })
    .onTouchesUp(() => {
      // The focal point jumps to the remaining finger while Android still reports two.
      lastFocalPoint.set(null);
    })
    .onChange(({ numberOfPointers, scaleChange, focalX: x, focalY: y }) => {
      if (numberOfPointers !== 2) {
        lastFocalPoint.set(null);
        return;
      }
      const last = lastFocalPoint.get() ?? { x, y };
      const pannedViewport = panViewport(
        viewport.get(),
        { x: x - last.x, y: y - last.y },
        layout
      );
      viewport.set(zoomViewport(pannedViewport, scaleChange, { x, y }, layout));
      lastFocalPoint.set({ x, y });
    })
    .onEnd(() => {
      scheduleOnRN(setSettledZoom, viewport.get().zoom);
    })
    .onFinalize(() => {
      isPinching.set(false);
      lastFocalPoint.set(null);
    });

  function resetZoom(): void {
    viewport.set(DEFAULT_VIEWPORT);
    setSettledZoom(1);
  }

  return { pinch, viewport, settledZoom, resetZoom };
}
