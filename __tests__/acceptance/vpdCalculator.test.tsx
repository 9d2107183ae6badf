import { screen } from '@testing-library/react-native';
import { fillField, openTool, renderApp } from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

it('shows 0.91 kPa for 25 °C and 60 % with the default leaf offset of 2 °C', async () => {
  await renderApp(await createSubscribedDevice());
  await openTool('VPD');
  // The form starts at 25 °C and 60 %, so move away from that result first.
  await fillField('Air temperature', '28');
  await fillField('Humidity', '50');
  await screen.findByText('1.47 kPa');

  await fillField('Air temperature', '25');
  await fillField('Humidity', '60');

  expect(screen.getByText('0.91 kPa')).toBeOnTheScreen();
  expect(screen.getByText('On target')).toBeOnTheScreen();
});
