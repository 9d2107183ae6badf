import { waitFor } from '@testing-library/react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { TODAY } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

it('lists the 2 undone tasks in a notification at 08:00', async () => {
  const device = await createSubscribedDevice();
  const { notifier } = device.adapters;
  createSampleGrow(device.scope, { name: 'Tent', dayNumber: 25, potCount: 4 });
  await renderApp(device);
  await waitFor(() => expect(notifier.scheduled.size).toBe(30));

  notifier.deliverDueNotifications(new Date(`${TODAY}T07:59`));
  expect(notifier.delivered).toEqual([]);
  notifier.deliverDueNotifications(new Date(`${TODAY}T08:00`));

  expect(notifier.delivered).toEqual([
    { title: '2 tasks today', body: 'Water 4 pots\nCheck under the leaves' },
  ]);
});
