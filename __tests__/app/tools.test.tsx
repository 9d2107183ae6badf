import { screen } from '@testing-library/react-native';
import { saveSampleItem } from '@/dev/samples/sampleInventory';
import { en } from '@/locales/en';
import { pressControl, renderApp } from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

it('lists all 14 calculators', async () => {
  await renderApp(await createSubscribedDevice());

  await pressControl('Tools', 'tab');

  expect(
    Object.values(en.calculators.items).filter(({ title }) =>
      screen.queryByText(title)
    )
  ).toHaveLength(14);
});

it('counts the low items on the inventory tile', async () => {
  const device = await createSubscribedDevice();
  for (const quantity of ['1', '5']) {
    saveSampleItem(device.scope, {
      name: `Pack of ${quantity}`,
      unit: 'count',
      quantity,
      lowThreshold: '2',
    });
  }
  await renderApp(device);

  await pressControl('Tools', 'tab');

  expect(await screen.findByText('1 low')).toBeOnTheScreen();
});
