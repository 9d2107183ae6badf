import { screen, waitFor } from '@testing-library/react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import {
  saveGrowCosts,
  saveHarvestWeights,
} from '@/services/harvest/harvest.service';
import { useSettingsStore } from '@/stores/settings.store';
import { setPhoneCurrency } from '../support/fakeLocalization';
import {
  createJournalDevice,
  type JournalDevice,
} from '../support/journalDevice';
import {
  fillField,
  openGrow,
  openTool,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { failStatements, setEntitlement } from '../support/testDevice';

/** A finished grow of 200 g that cost 100. */
async function createHarvestedDevice() {
  const device = await createJournalDevice({ dayNumber: 150 });
  saveHarvestWeights(device.scope, [
    { potId: device.potA, wetWeightG: 500, dryWeightG: 120 },
    { potId: device.potB, wetWeightG: null, dryWeightG: 80 },
  ]);
  saveGrowCosts(device.scope, device.growId, {
    pricePerKwh: 0,
    otherCost: 100,
  });
  return device;
}

async function openReport(device: JournalDevice) {
  await renderApp(device);
  await pressControl(/^Finished/, 'tab');
  await openGrow('Tent', 'Report');
}

describe('weights', () => {
  it('asks for them after a harvest from the Plan', async () => {
    await renderApp(await createJournalDevice({ dayNumber: 95 }));
    await openGrow('Tent', 'Plan');

    await pressControl('Harvest today');

    expect(
      await screen.findByLabelText('Wet weight of pot B')
    ).toBeOnTheScreen();
  });

  it('takes them from the day card after "Later"', async () => {
    await renderApp(await createJournalDevice({ dayNumber: 102 }));
    await openGrow('Tent');
    await pressControl('I harvested');
    await pressControl('Later');

    await pressControl('Harvest weights');
    await fillField('Wet weight of pot A', '410');
    await pressControl('Save weights');

    expect(await screen.findByText('410 g wet')).toBeOnTheScreen();
  });

  it('takes them for a grow whose harvest was never confirmed', async () => {
    await renderApp(await createJournalDevice({ dayNumber: 95 }));
    await openGrow('Tent');
    await pressControl('Grow options');
    await pressControl('Finish grow');

    await pressControl('Enter weights');
    await fillField('Dry weight of pot A', '55');
    await pressControl('Save weights');

    expect(await screen.findByText('1 of 2 pots weighed')).toBeOnTheScreen();
  });

  it('refuses a dry weight above the wet weight', async () => {
    await openReport(await createHarvestedDevice());

    await pressControl('Edit weights');
    await fillField('Dry weight of pot A', '1200');
    await pressControl('Save weights');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This is more than the wet weight'
    );
  });

  it('clears that error when the wet weight is corrected', async () => {
    await openReport(await createHarvestedDevice());
    await pressControl('Edit weights');
    await fillField('Wet weight of pot A', '50');
    await pressControl('Save weights');
    await screen.findByRole('alert');

    await fillField('Wet weight of pot A', '510');

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  it('keeps the typed weight when the save fails', async () => {
    const device = await createHarvestedDevice();
    await openReport(device);
    failStatements(device, /insert into "harvest_weights"/);

    await pressControl('Edit weights');
    await fillField('Dry weight of pot A', '130');
    await pressControl('Save weights');
    await screen.findByText(/could not be saved/);

    expect(screen.getByLabelText('Dry weight of pot A')).toHaveDisplayValue(
      '130'
    );
  });
});

describe('report', () => {
  it('shows unlogged water as missing', async () => {
    await openReport(await createHarvestedDevice());

    expect(await screen.findByText('No data')).toBeOnTheScreen();
    expect(screen.queryByText('0 L')).toBeNull();
  });

  it('gives the cost per ounce in imperial units', async () => {
    const device = await createHarvestedDevice();
    useSettingsStore.setState({ unitSystem: 'imperial' });

    await openReport(device);

    expect(await screen.findByText('14.17 /oz')).toBeOnTheScreen();
  });

  it("shows costs in the phone's currency", async () => {
    setPhoneCurrency('GBP', '£');

    await openReport(await createHarvestedDevice());

    expect(await screen.findByText('£0.50 /g')).toBeOnTheScreen();
  });

  it('updates the total while a cost is typed', async () => {
    await openReport(await createHarvestedDevice());

    await pressControl('Edit costs');
    await fillField('Other costs', '150');

    expect(await screen.findByText('150.00')).toBeOnTheScreen();
  });

  it('is read-only after the subscription expires', async () => {
    const device = await createHarvestedDevice();
    setEntitlement(device, 'plus', 'expired');

    await openReport(device);

    expect(await screen.findByText('200 g')).toBeOnTheScreen();
    for (const name of ['Edit weights', 'Edit costs', 'Grow again'])
      expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

it('compares two grows side by side', async () => {
  const device = await createHarvestedDevice();
  createSampleGrow(device.scope, { name: 'Cellar', dayNumber: 200 });
  await openReport(device);

  await pressControl('Compare');
  await pressControl('Cellar');

  expect(
    await screen.findByLabelText('Dry weight · Tent: 200 g · Cellar: No data')
  ).toBeOnTheScreen();
});

it('says when there is no grow to compare with', async () => {
  await openReport(await createHarvestedDevice());

  await pressControl('Compare');

  expect(await screen.findByText(/^You have no other grow/)).toBeOnTheScreen();
});

it('opens the new grow after "Grow again"', async () => {
  await openReport(await createHarvestedDevice());

  await pressControl('Grow again');
  await pressControl('Create grow');

  expect(
    await screen.findByRole('heading', { name: 'Tent (2)' })
  ).toBeOnTheScreen();
});

it('fills the cost calculator from a finished grow', async () => {
  await renderApp(await createHarvestedDevice());
  await openTool('Cost per gram');

  await pressControl('Fill from my grow');

  expect(await screen.findByText('0.50 /g')).toBeOnTheScreen();
});
