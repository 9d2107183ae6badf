import { sql } from 'drizzle-orm';
import { findGrow } from '@/database/grows/grow.repository';
import { findGrowState } from '@/database/grows/growState.repository';
import { listInventoryItems } from '@/database/inventory/inventory.repository';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { saveSampleItem } from '@/dev/samples/sampleInventory';
import { listAdvice, type PlanAdvice } from '@/domain/advice/rules';
import { addDays } from '@/domain/localDate';
import { buildDayPlan } from '@/domain/plan/dayPlan';
import { getToday } from '@/services/accountScope';
import {
  applyAdvice,
  dismissAdvice,
  readAdviceHistory,
} from '@/services/advice/advice.service';
import {
  logDueWatering,
  postponeWatering,
} from '@/services/plan/watering.service';
import { TODAY } from '../../support/builders';
import {
  createJournalDevice,
  getTimeDaysAgo,
  type JournalDevice,
} from '../../support/journalDevice';
import { setEntitlement } from '../../support/testDevice';

let device: JournalDevice;

beforeEach(async () => {
  device = await createJournalDevice();
});

function readAdvice(growId = device.growId) {
  const { database } = device.scope;
  const today = getToday(device.scope);
  const state = findGrowState(database, growId, today)!;
  const dayPlan = buildDayPlan(state, today, today);
  const history = readAdviceHistory(
    database,
    growId,
    state.pots.length,
    dayPlan.progress.stage,
    today
  );
  const context = {
    ...history,
    state,
    dayPlan,
    inventoryItems: listInventoryItems(database),
    otherStates: [],
  };
  return listAdvice(context, history.dismissals);
}

function listKinds(growId?: string) {
  return readAdvice(growId).map(advice => advice.kind);
}

function readGrow() {
  return findGrow(device.scope.database, device.growId)!;
}

function applyFirstAdvice() {
  return applyAdvice(device.scope, readGrow(), readAdvice()[0] as PlanAdvice);
}

function setDayOffset(dayCount: number) {
  device.adapters.clock.setNow(new Date(`${addDays(TODAY, dayCount)}T07:00`));
}

async function logHighRunoff() {
  for (const dayCount of [6, 3])
    await device.addFeed({
      ecIn: 1.2,
      runoffEc: 2.4,
      time: getTimeDaysAgo(dayCount),
    });
}

async function logFastGrowth() {
  await device.addEntry({
    type: 'height',
    heightCm: 4,
    time: getTimeDaysAgo(18),
  });
  await device.addEntry({ type: 'height', heightCm: 40 });
}

function postponeThreeWaterings() {
  for (const dayCount of [0, 4, 8]) {
    setDayOffset(dayCount);
    logDueWatering(device.scope, device.growId);
    setDayOffset(dayCount + 3);
    postponeWatering(device.scope, [device.potA, device.potB]);
  }
}

async function leaveSeedlingStage() {
  device = await createJournalDevice({ dayNumber: 17 });
  setDayOffset(1);
}

function addGrowItem(quantity: number) {
  saveSampleItem(device.scope, {
    product: { brand: '', name: 'Grow' },
    quantity,
  });
}

it.each([1, 4, 18, 46, 100, 105, 115])(
  'lists nothing for a default grow created on its day %i',
  dayNumber => {
    expect(
      listKinds(createSampleGrow(device.scope, { name: 'New', dayNumber }))
    ).toEqual([]);
  }
);

describe.each([
  ['runoffEc', logHighRunoff],
  ['earlyFlip', logFastGrowth],
  ['wateringInterval', postponeThreeWaterings],
  ['dimmer', leaveSeedlingStage],
])('%s advice', (kind, createCause) => {
  beforeEach(async () => createCause());

  it('lapses once it is applied', () => {
    applyFirstAdvice();
    expect(listKinds()).toEqual([]);
  });

  it('returns on undo', async () => {
    const undo = applyFirstAdvice();
    await undo();
    expect(listKinds()).toEqual([kind]);
  });
});

it('moves the switch and the harvest without confirming either', async () => {
  await logFastGrowth();
  applyFirstAdvice();
  expect(readGrow()).toMatchObject({
    stagePlan: { flowering: '2027-06-16', drying: '2027-08-11' },
    confirmedStages: [],
  });
});

it('lengthens the interval of the current stage only', () => {
  postponeThreeWaterings();
  applyFirstAdvice();
  expect(readGrow().wateringIntervals).toEqual({ vegetative: 4 });
});

it('keeps the advice after a feed without readings', async () => {
  await logHighRunoff();
  logDueWatering(device.scope, device.growId);
  expect(listKinds()).toEqual(['runoffEc']);
});

it('ignores readings dated after today', async () => {
  await logHighRunoff();
  setDayOffset(-4);
  expect(listKinds()).toEqual([]);
});

it('lists nothing before the start date', async () => {
  device = await createJournalDevice({ dayNumber: -4 });
  addGrowItem(1);
  expect(listKinds()).toEqual([]);
});

it('dismisses advice for one grow only', () => {
  const otherGrowId = createSampleGrow(device.scope, {
    name: 'Second',
    dayNumber: 27,
    recipe: readGrow().recipe,
  });
  addGrowItem(1);
  dismissAdvice(device.scope, device.growId, 'stock');
  expect([listKinds(), listKinds(otherGrowId)]).toEqual([[], ['stock']]);
});

it('dismisses advice again after it has returned', () => {
  addGrowItem(1);
  dismissAdvice(device.scope, device.growId, 'stock');
  setDayOffset(7);
  dismissAdvice(device.scope, device.growId, 'stock');
  expect(listKinds()).toEqual([]);
});

it('refuses a dismissal after the subscription has expired', () => {
  setEntitlement(device, 'premium', 'expired');
  expect(() => dismissAdvice(device.scope, device.growId, 'ph')).toThrow(
    expect.objectContaining({ code: 'read_only' })
  );
});

it('reads entries and postponements only by an indexed date range', () => {
  postponeWatering(device.scope, [device.potA]);
  const statements: string[] = [];
  device.adapters.databaseStorage.onStatement = source =>
    statements.push(source);
  readAdvice();

  const steps = statements
    .filter(source => source.includes(' between '))
    .flatMap(source =>
      device.scope.database.all<{ detail: string }>(
        sql.raw(`EXPLAIN QUERY PLAN ${source}`)
      )
    )
    .map(({ detail }) => detail)
    .filter(detail => / (entries|watering_postponements)\b/.test(detail));

  expect(steps).toEqual(
    Array(6).fill(expect.stringMatching(/^SEARCH .*date>\? AND date<\?/))
  );
});
