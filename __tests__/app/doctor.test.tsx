import { screen } from '@testing-library/react-native';
import { removeGrow } from '@/services/grows/grow.service';
import {
  createAiDevice,
  createDiagnosis,
  DIAGNOSIS_RESPONSE,
  suspendRoute,
  type AiDevice,
} from '../support/aiDevice';
import { openDiagnosisForm, submitLeafPhoto } from '../support/aiScreens';
import { buildErrorResponse } from '../support/fakeApiServer';
import {
  pressControl,
  renderApp,
  renderAppOnTab,
  setOffline,
} from '../support/renderApp';
import { setEntitlement } from '../support/testDevice';

const ROUTE = 'POST /ai/diagnose';

let device: AiDevice;

beforeEach(async () => {
  device = await createAiDevice();
});

it('requires a photo and a region', async () => {
  await renderApp(device);
  await openDiagnosisForm();
  await pressControl('Diagnose');
  expect(await screen.findByText('Add a photo first')).toBeOnTheScreen();
  expect(screen.getByText('Choose a region')).toBeOnTheScreen();
});

it('offers to create a grow when there is none', async () => {
  removeGrow(device.scope, device.growId);
  await renderApp(device);
  await openDiagnosisForm();
  await screen.findByRole('heading', { name: 'Check a leaf' });
  expect(
    await screen.findByRole('button', { name: 'Create your first grow' })
  ).toBeOnTheScreen();
});

it('aborts the request on Cancel and keeps the photo', async () => {
  suspendRoute(device.server, ROUTE);
  await renderApp(device);
  await submitLeafPhoto();

  await pressControl('Cancel');

  await screen.findByRole('button', { name: 'Diagnose' });
  expect(device.server.listRequests(ROUTE)[0]?.signal?.aborted).toBe(true);
  expect(screen.getByRole('button', { name: 'Change photo' })).toBeEnabled();
});

it('sends the same photo again after a timeout', async () => {
  device.server.setRoute(ROUTE, () => buildErrorResponse(504, 'model_timeout'));
  await renderApp(device);
  await submitLeafPhoto();
  await screen.findByText('The AI took too long');

  device.server.setRoute(ROUTE, () => ({
    status: 200,
    data: DIAGNOSIS_RESPONSE,
  }));
  await pressControl('Try again');

  expect(
    await screen.findByRole('heading', { name: 'Powdery mildew' })
  ).toBeOnTheScreen();
});

it.each([
  ['healthy', 'Looks healthy'],
  ['cannot_tell', 'Cannot tell from this photo'],
])('shows the outcome %s as a result', async (outcome, heading) => {
  device.server.setRoute(ROUTE, () => ({
    status: 200,
    data: { outcome, summary: 'Summary', problems: [] },
  }));
  await renderApp(device);
  await submitLeafPhoto();
  expect(
    await screen.findByRole('heading', { name: heading })
  ).toBeOnTheScreen();
});

it('opens a past diagnosis offline and expired', async () => {
  await createDiagnosis(device);
  setEntitlement(device, 'premium', 'expired');
  await setOffline(true);
  await renderApp(device);

  await pressControl('Doctor', 'tab');
  await pressControl(/^Powdery mildew/);

  expect(
    await screen.findByText('Rub a white patch with a damp finger.')
  ).toBeOnTheScreen();
});

it('deletes a diagnosis after confirmation', async () => {
  await createDiagnosis(device);
  await renderAppOnTab(device, 'Doctor');
  await pressControl(/^Powdery mildew/);

  await pressControl('Delete diagnosis');
  await pressControl('Delete');

  expect(await screen.findByText('For a good photo')).toBeOnTheScreen();
});
