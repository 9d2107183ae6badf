import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import { DEFAULT_LAMP } from '@/domain/room/lampForm';
import { addLamp } from '@/services/room/lamp.service';
import {
  dragItem,
  endDrag,
  moveDrag,
  pinchCanvas,
  startDrag,
  tapCanvas,
  toCanvasPoint,
} from '../support/canvasGestures';
import { openRoom } from '../support/openRoom';
import { openGrow, pressControl, renderApp } from '../support/renderApp';
import { failStatements, setEntitlement } from '../support/testDevice';
import { createTestRoom } from '../support/testRoom';

function getPotTransform() {
  return getAnimatedStyle(
    screen.getByTestId('canvas-pot-A', { includeHiddenElements: true })
  )['transform'];
}

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

it('stores a dragged pot where it is dropped', async () => {
  const { readPot } = await openRoom();
  await dragItem(toCanvasPoint(20, 50), toCanvasPoint(35, 80));
  await screen.findByText('Pot moved');
  expect(readPot()).toMatchObject({ xCm: 40, yCm: 80 });
});

it('shows a pot as unlit once its lamp is dragged away', async () => {
  await openRoom();
  await dragItem(toCanvasPoint(50, 50), toCanvasPoint(85, 20));
  expect(await screen.findByText('No light')).toBeOnTheScreen();
});

it.each([
  { reason: 'it is dropped outside the room', xCm: -5, endState: State.END },
  { reason: 'the system cancels the drag', xCm: 40, endState: State.CANCELLED },
])('snaps a pot back when $reason', async ({ xCm, endState }) => {
  const { readPot } = await openRoom();
  const initialTransform = getPotTransform();
  await dragItem(toCanvasPoint(25, 50), toCanvasPoint(xCm, 80), endState);
  await finishAnimations();
  expect(getPotTransform()).toEqual(initialTransform);
  expect(readPot()).toMatchObject({ xCm: 25, yCm: 50 });
});

it('snaps a pot back when its move cannot be saved', async () => {
  const { device } = await openRoom();
  const initialTransform = getPotTransform();
  failStatements(device, /^update "pots"/);
  await dragItem(toCanvasPoint(25, 50), toCanvasPoint(40, 80));
  await screen.findByText(/could not be saved/);
  await waitFor(() => expect(getPotTransform()).toEqual(initialTransform));
});

it('drags nothing after the subscription expired', async () => {
  const { device } = await openRoom();
  await act(async () => setEntitlement(device, 'premium', 'expired'));
  await finishAnimations();
  const initialTransform = getPotTransform();
  await startDrag(toCanvasPoint(25, 50));
  await moveDrag(toCanvasPoint(40, 80));
  expect(getPotTransform()).toEqual(initialTransform);
});

it('opens a pot that is tapped under a lamp', async () => {
  await openRoom({ potCount: 1, potVolumeL: 30 });
  await tapCanvas(toCanvasPoint(50, 50));
  expect(
    await screen.findByRole('heading', { name: 'Pot A' })
  ).toBeOnTheScreen();
});

it('opens a lamp that is tapped over the empty floor', async () => {
  await openRoom();
  await tapCanvas(toCanvasPoint(50, 50));
  expect(
    await screen.findByRole('heading', { name: 'Edit lamp' })
  ).toBeOnTheScreen();
});

describe('after a pinch to twice the size around the top left corner', () => {
  beforeEach(async () => {
    await openRoom();
    await pinchCanvas(2, toCanvasPoint(0, 0));
  });

  it('opens the pot at its zoomed position', async () => {
    await tapCanvas(toCanvasPoint(50, 100));
    expect(
      await screen.findByRole('heading', { name: 'Pot A' })
    ).toBeOnTheScreen();
  });

  it('returns to the whole room', async () => {
    await pressControl('Show everything');
    await tapCanvas(toCanvasPoint(75, 50));
    expect(
      await screen.findByRole('heading', { name: 'Pot B' })
    ).toBeOnTheScreen();
  });
});

it('makes no React commit between the start of a drag and the drop, among 50 pots and 8 lamps', async () => {
  const room = { widthCm: 400, depthCm: 200, heightCm: 220 };
  const { device, scope, growId, readPot } = await createTestRoom({
    room,
    potCount: 50,
  });
  for (let lampCount = 1; lampCount < 8; lampCount++)
    addLamp(scope, growId, DEFAULT_LAMP);
  const onRender = jest.fn();
  await renderApp(device, {
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    ),
  });
  await openGrow('Tent', 'Room');
  await finishAnimations();
  const path = Array.from({ length: 30 }, (_, index) =>
    toCanvasPoint(20 + index * 10, 20 + index * 5, room)
  );
  const transforms = new Set<string>();
  onRender.mockClear();

  await startDrag(path[0]!);
  for (const point of path) {
    await moveDrag(point);
    transforms.add(JSON.stringify(getPotTransform()));
  }
  expect(onRender).not.toHaveBeenCalled();
  expect(transforms.size).toBe(30);

  await endDrag(path.at(-1)!);
  await screen.findByText('Pot moved');
  expect(onRender).toHaveBeenCalled();
  expect(readPot()).toMatchObject({ xCm: 310, yCm: 165 });
});
