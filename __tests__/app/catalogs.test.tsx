import { screen } from '@testing-library/react-native';
import { listGrowStates } from '@/database/grows/growState.repository';
import { listLamps } from '@/database/room/room.repository';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { TODAY } from '../support/builders';
import {
  fillField,
  openTool,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  createSubscribedDevice,
  setEntitlement,
  type TestDevice,
} from '../support/testDevice';

async function searchCatalog(
  device: TestDevice,
  catalog: 'Strains' | 'Lamps',
  query: string
) {
  await renderApp(device);
  await openTool(catalog);
  await fillField(`Search ${catalog.toLowerCase()}`, query);
}

it('narrows a strain search with a filter', async () => {
  await searchCatalog(await createSubscribedDevice(), 'Strains', '00kush');

  await pressControl('Type');
  await pressControl('Autoflower', 'radio');

  expect(screen.getByText('1 strain')).toBeOnTheScreen();
  expect(screen.getByText('00 Kush Auto')).toBeOnTheScreen();
});

it('leads from a search without a match back to all strains', async () => {
  await searchCatalog(await createSubscribedDevice(), 'Strains', 'tomato');

  await pressControl('Show all strains');

  expect(screen.getByText('1,763 strains')).toBeOnTheScreen();
});

it('starts a grow with the schedule of a strain', async () => {
  const device = await createSubscribedDevice();
  await searchCatalog(device, 'Strains', '00 kush auto');
  await pressControl('00 Kush Auto');

  await pressControl('Start a grow');
  await fillField('Name', 'Tent');
  await pressControl('Create grow');
  await screen.findByRole('button', { name: 'Grow options' });

  expect(
    listGrowStates(device.scope.database, 'active', TODAY)[0]?.grow
  ).toMatchObject({
    photoperiod: 'auto',
    strain: { id: '00-kush-auto' },
    stagePlan: { flowering: '2027-07-20', drying: '2027-08-24' },
  });
});

it('starts a grow with a strain that the catalog lacks', async () => {
  const device = await createSubscribedDevice();
  await searchCatalog(device, 'Strains', 'Tomato');

  await pressControl('Grow it anyway');
  await fillField('Name', 'Tent');
  await pressControl('Create grow');
  await screen.findByRole('button', { name: 'Grow options' });

  expect(
    listGrowStates(device.scope.database, 'active', TODAY)[0]?.grow.strain
  ).toMatchObject({ id: null, name: 'Tomato' });
});

it('disables starting a grow after the subscription has expired', async () => {
  const device = await createSubscribedDevice();
  setEntitlement(device, 'plus', 'expired');
  await searchCatalog(device, 'Strains', '00 kush auto');

  await pressControl('00 Kush Auto');

  expect(
    await screen.findByRole('button', { name: 'Start a grow' })
  ).toBeDisabled();
});

it('hides the lamps whose footprint is larger than the chosen room', async () => {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, { name: 'Tent', dayNumber: 27 });
  await searchCatalog(device, 'Lamps', 'mars ts');
  await screen.findByText('Mars Hydro TS 3000');

  await pressControl('Fits my room');
  await pressControl(/^Tent/, 'radio');

  expect(screen.getByText('Mars Hydro TS 600')).toBeOnTheScreen();
  expect(screen.queryByText('Mars Hydro TS 3000')).toBeNull();
});

it('adds a catalog lamp to a room', async () => {
  const device = await createSubscribedDevice();
  const growId = createSampleGrow(device.scope, {
    name: 'Tent',
    dayNumber: 27,
  });
  await searchCatalog(device, 'Lamps', 'ts1000');
  await pressControl('Mars Hydro TS 1000');

  await pressControl('Add to a room');
  await pressControl('Tent');
  await screen.findByText('Lamp added to Tent');

  expect(listLamps(device.scope.database, growId)).toContainEqual(
    expect.objectContaining({ name: 'Mars Hydro TS 1000', ppf: 343 })
  );
});

it('starts a grow with the lamp when there is no room for it', async () => {
  await searchCatalog(await createSubscribedDevice(), 'Lamps', 'ts1000');
  await pressControl('Mars Hydro TS 1000');

  await pressControl('Start a grow with this lamp');

  expect(
    await screen.findByLabelText('Lamp: Mars Hydro TS 1000')
  ).toBeOnTheScreen();
});
