import { DEFAULT_LAMP } from '@/domain/room/lampForm';
import type { LampSpecification } from '@/domain/room/room';
import {
  addLamp,
  editLamp,
  removeLamp,
  setRoomDimmer,
} from '@/services/room/lamp.service';
import { createTestRoom } from '../../support/testRoom';

const HPS_LAMP: LampSpecification = {
  ...DEFAULT_LAMP,
  technology: 'hps',
  watts: 400,
};

describe('addLamp', () => {
  it('hangs a lamp at the height for its own technology', async () => {
    const { scope, growId, readState } = await createTestRoom({
      lamp: HPS_LAMP,
    });
    addLamp(scope, growId, DEFAULT_LAMP);
    expect(readState().lamps.map(lamp => lamp.heightCm)).toEqual([60, 45]);
  });

  it('can be undone', async () => {
    const { scope, growId, readState } = await createTestRoom();
    await addLamp(scope, growId, HPS_LAMP)();
    expect(readState().lamps).toMatchObject([{ technology: 'led' }]);
  });

  it('refuses an outdoor grow', async () => {
    const { scope, growId } = await createTestRoom({ setting: 'outdoor' });
    expect(() => addLamp(scope, growId, DEFAULT_LAMP)).toThrow('lamp_outdoors');
  });

  it('refuses lamp 51', async () => {
    const { scope, growId } = await createTestRoom();
    for (let lampCount = 1; lampCount < 50; lampCount++)
      addLamp(scope, growId, DEFAULT_LAMP);
    expect(() => addLamp(scope, growId, DEFAULT_LAMP)).toThrow(
      'too_many_lamps'
    );
  });
});

it('raises the dimmer to 50 % when a dimmed LED becomes an HPS', async () => {
  const { scope, readState } = await createTestRoom();
  const lamp = readState().lamps[0]!;
  editLamp(scope, lamp, HPS_LAMP, {
    heightCm: 60,
    dimmerPct: 20,
    position: lamp,
  });
  expect(readState().lamps).toMatchObject([
    { technology: 'hps', dimmerPct: 50 },
  ]);
});

it('undoes the removal of a lamp', async () => {
  const { scope, readState } = await createTestRoom();
  const { lamps } = readState();
  await removeLamp(scope, lamps[0]!)();
  expect(readState().lamps).toEqual(lamps);
});

describe('setRoomDimmer', () => {
  async function createMixedRoom() {
    const room = await createTestRoom();
    addLamp(room.scope, room.growId, HPS_LAMP);
    return {
      ...room,
      listDimmers: () => room.readState().lamps.map(lamp => lamp.dimmerPct),
    };
  }

  it('dims every lamp, but no HPS below 50 %', async () => {
    const { scope, growId, listDimmers } = await createMixedRoom();
    setRoomDimmer(scope, growId, 30);
    expect(listDimmers()).toEqual([30, 50]);
  });

  it('restores each setting on undo', async () => {
    const { scope, growId, listDimmers } = await createMixedRoom();
    await setRoomDimmer(scope, growId, 80)();
    expect(listDimmers()).toEqual([100, 50]);
  });

  it('changes no lamp when the second update fails', async () => {
    const { device, scope, growId, listDimmers } = await createMixedRoom();
    let updateCount = 0;
    device.adapters.databaseStorage.onStatement = source => {
      if (source.startsWith('update') && ++updateCount === 2)
        throw new Error('database or disk is full');
    };
    expect(() => setRoomDimmer(scope, growId, 80)).toThrow();
    expect(listDimmers()).toEqual([100, 50]);
  });
});
