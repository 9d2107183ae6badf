import { screen } from '@testing-library/react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { buildRecipe, buildRecipeWeek } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

it('shows 2.2 L and 4.4 ml for an 11 L soil pot in vegetative week 2 at 2 ml/L', async () => {
  const device = await createSubscribedDevice();
  const recipe = buildRecipe(
    [1, 2, 3].map(week =>
      buildRecipeWeek({ week, doses: [{ product: 'Grow', mlPerL: week }] })
    )
  );
  createSampleGrow(device.scope, {
    name: 'Tent',
    dayNumber: 27,
    medium: 'soil',
    recipe,
    potCount: 1,
    potVolumeL: 11,
  });
  await renderApp(device);

  await pressControl('Today', 'tab');

  expect(await screen.findByText('Vegetative, week 2 of 4')).toBeOnTheScreen();
  expect(screen.getByText('2.2 L')).toBeOnTheScreen();
  expect(screen.getByText('4.4 ml')).toBeOnTheScreen();
});
