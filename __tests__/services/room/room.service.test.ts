import { toPotItem } from '@/domain/room/roomLayout';
import { changeGrow } from '@/services/grows/grow.service';
import { moveItem, resizeRoom } from '@/services/room/room.service';
import { failStatements } from '../../support/testDevice';
import { createTestRoom } from '../../support/testRoom';

const SMALL_ROOM = { widthCm: 60, depthCm: 40, heightCm: 160 };

it('stops a moved pot against the wall', async () => {
  const { scope, growId, readPot } = await createTestRoom();
  moveItem(scope, growId, toPotItem(readPot()), { xCm: 1, yCm: 70 });
  expect(readPot()).toMatchObject({ xCm: 12, yCm: 70 });
});

it('undoes a move', async () => {
  const { scope, growId, readPot } = await createTestRoom();
  await moveItem(scope, growId, toPotItem(readPot()), { xCm: 40, yCm: 70 })();
  expect(readPot()).toMatchObject({ xCm: 25, yCm: 50 });
});

it('keeps pots and lamps inside a room that shrinks', async () => {
  const { scope, growId, readState } = await createTestRoom();
  resizeRoom(scope, growId, SMALL_ROOM);
  expect(readState()).toMatchObject({
    grow: { room: SMALL_ROOM },
    pots: [
      { xCm: 15, yCm: 20 },
      { xCm: 45, yCm: 20 },
    ],
    lamps: [{ xCm: 30, yCm: 20 }],
  });
});

it('lowers a lamp that a lower ceiling would leave outside', async () => {
  const { scope, growId, readState } = await createTestRoom();
  resizeRoom(scope, growId, { ...SMALL_ROOM, heightCm: 40 });
  expect(readState().lamps).toMatchObject([{ heightCm: 40 }]);
});

it.each(['grows', 'pots', 'lamps'])(
  'changes nothing when a resize fails to update %s',
  async table => {
    const { device, scope, growId, readState } = await createTestRoom();
    const previousState = readState();
    failStatements(device, new RegExp(`^update "${table}"`));
    expect(() => resizeRoom(scope, growId, SMALL_ROOM)).toThrow();
    expect(readState()).toEqual(previousState);
  }
);

describe('a grow that moves outdoors', () => {
  it('has no lamps', async () => {
    const { scope, readState } = await createTestRoom();
    changeGrow(scope, readState().grow, { setting: 'outdoor' });
    expect(readState().lamps).toEqual([]);
  });

  it('gets its lamp back inside the resized room when it returns indoors', async () => {
    const { scope, growId, readState } = await createTestRoom();
    changeGrow(scope, readState().grow, { setting: 'outdoor' });
    resizeRoom(scope, growId, SMALL_ROOM);
    changeGrow(scope, readState().grow, { setting: 'indoor' });
    expect(readState().lamps).toMatchObject([{ xCm: 30, yCm: 20 }]);
  });
});
