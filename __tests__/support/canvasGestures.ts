import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildCanvasLayout, type Point } from '@/domain/room/roomCanvas';
import type { Size } from '@/domain/room/roomLayout';

/** Returns the point at which the rendered, unzoomed canvas shows a position in `room`. */
export function toCanvasPoint(
  xCm: number,
  yCm: number,
  room: Size = { widthCm: 100, depthCm: 100 }
): Point {
  const { width, height } = StyleSheet.flatten(
    screen.getByLabelText(/^Layout to scale/).props['style']
  );
  const { origin, pointsPerCm } = buildCanvasLayout(room, width, height);
  return { x: origin.x + xCm * pointsPerCm, y: origin.y + yCm * pointsPerCm };
}

// fireGestureHandler always runs a gesture to its end, so a drag in progress is emitted event by event.
async function emitPanEvent(point: Point, state: State, oldState?: State) {
  const event = {
    ...point,
    handlerTag: getByGestureTestId('room-pan').handlerTag,
    state,
  };
  await act(async () => {
    if (oldState === undefined)
      DeviceEventEmitter.emit('onGestureHandlerEvent', event);
    else
      DeviceEventEmitter.emit('onGestureHandlerStateChange', {
        ...event,
        oldState,
      });
  });
}

export async function startDrag(point: Point) {
  await emitPanEvent(point, State.BEGAN, State.UNDETERMINED);
  await emitPanEvent(point, State.ACTIVE, State.BEGAN);
}

/** Moves the pointer and advances one frame. */
export async function moveDrag(point: Point) {
  await emitPanEvent(point, State.ACTIVE);
  await act(async () => jest.advanceTimersByTime(17));
}

export async function endDrag(point: Point, state: State = State.END) {
  await emitPanEvent(point, state, State.ACTIVE);
}

export async function dragItem(start: Point, end: Point, endState?: State) {
  await startDrag(start);
  await moveDrag(end);
  await endDrag(end, endState);
}

export async function tapCanvas(point: Point) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('room-tap'), [
      { ...point, state: State.ACTIVE },
    ])
  );
}

export async function pinchCanvas(scale: number, { x, y }: Point) {
  const focalPoint = { focalX: x, focalY: y, numberOfPointers: 2 };
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('room-pinch'),
      [1, 1, scale].map(value => ({ ...focalPoint, scale: value }))
    )
  );
}
