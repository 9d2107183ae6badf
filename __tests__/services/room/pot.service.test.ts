import { entries } from '@/database/schema/entries';
import { buildDayPlan, type GrowState } from '@/domain/plan/dayPlan';
import { logDueWatering } from '@/services/plan/watering.service';
import {
  addPot,
  editPot,
  removePot,
  restorePot,
  transplantPot,
} from '@/services/room/pot.service';
import { TODAY } from '../../support/builders';
import { setEntitlement } from '../../support/testDevice';
import { createTestRoom } from '../../support/testRoom';

const CONTAINER = { volumeL: 20, shape: 'square', sizeCm: 30 } as const;
const NEW_POT = { plantName: '', container: CONTAINER, position: null };

function getTotalWaterL(state: GrowState, date: string) {
  return buildDayPlan(state, date, TODAY).watering?.totalWaterL;
}

describe('addPot', () => {
  it('does not reuse the label of a removed pot', async () => {
    const { scope, growId, readPot } = await createTestRoom();
    removePot(scope, readPot());
    expect(addPot(scope, growId, NEW_POT).label).toBe('C');
  });

  it('refuses pot 201', async () => {
    const { scope, growId } = await createTestRoom({ potCount: 200 });
    expect(() => addPot(scope, growId, NEW_POT)).toThrow('too_many_pots');
  });

  it('refuses after the subscription expired', async () => {
    const { device, scope, growId } = await createTestRoom();
    setEntitlement(device, 'premium', 'expired');
    expect(() => addPot(scope, growId, NEW_POT)).toThrow('read_only');
  });
});

it('moves an enlarged pot away from the wall', async () => {
  const { scope, readPot } = await createTestRoom();
  editPot(scope, readPot(), {
    ...NEW_POT,
    container: { ...CONTAINER, sizeCm: 60 },
  });
  expect(readPot()).toMatchObject({ xCm: 30, yCm: 50 });
});

describe('transplantPot', () => {
  it('changes the amount from its date on', async () => {
    const { scope, readPot, readState } = await createTestRoom({ potCount: 1 });
    transplantPot(scope, readPot(), {
      date: '2027-06-10',
      container: CONTAINER,
    });
    expect(
      ['2027-06-09', '2027-06-10', TODAY].map(date =>
        getTotalWaterL(readState(), date)
      )
    ).toEqual([2.2, 4, 4]);
  });

  it('can be undone', async () => {
    const { scope, readPot } = await createTestRoom();
    const pot = readPot();
    await transplantPot(scope, pot, { date: TODAY, container: CONTAINER })();
    expect(readPot()).toEqual(pot);
  });

  it('refuses a date before the previous transplant', async () => {
    const { scope, readPot } = await createTestRoom();
    transplantPot(scope, readPot(), { date: TODAY, container: CONTAINER });
    expect(() =>
      transplantPot(scope, readPot(), {
        date: '2027-06-01',
        container: CONTAINER,
      })
    ).toThrow(RangeError);
  });
});

describe('removePot', () => {
  it('takes the pot out of the mix', async () => {
    const { scope, readPot, readState } = await createTestRoom();
    removePot(scope, readPot());
    expect(getTotalWaterL(readState(), TODAY)).toBe(2.2);
  });

  it('keeps its entries', async () => {
    const { scope, growId, readPot } = await createTestRoom({ potCount: 1 });
    logDueWatering(scope, growId);
    removePot(scope, readPot());
    expect(scope.database.select().from(entries).all()).toMatchObject([
      { potId: readPot().id, volumeL: 2.2 },
    ]);
  });

  it('can be undone', async () => {
    const { scope, readPot } = await createTestRoom();
    const pot = readPot();
    await removePot(scope, pot)();
    expect(readPot()).toEqual(pot);
  });
});

it('refuses to restore a pot to a full room', async () => {
  const { scope, growId, readPot } = await createTestRoom({ potCount: 200 });
  removePot(scope, readPot());
  addPot(scope, growId, NEW_POT);
  expect(() => restorePot(scope, readPot())).toThrow('too_many_pots');
});
