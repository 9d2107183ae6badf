import { screen } from '@testing-library/react-native';
import { listDiagnoses } from '@/database/ai/diagnosis.repository';
import { findEntryBatch } from '@/database/journal/journal.repository';
import { createAiDevice, type AiDevice } from '../support/aiDevice';
import { submitLeafPhoto } from '../support/aiScreens';
import { pressControl, renderApp } from '../support/renderApp';

let device: AiDevice;

beforeEach(async () => {
  device = await createAiDevice();
  await renderApp(device);
  await submitLeafPhoto();
  await screen.findByText('Tent · Pot B · Flowering, week 5');
});

it('shows the three likely problems with their confidence', () => {
  expect(
    screen.getByRole('heading', { name: 'Powdery mildew' })
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', { name: 'Confidence' })
  ).toHaveTextContent('78 %');
  expect(
    screen.getByRole('button', { name: /Spray residue/ })
  ).toHaveTextContent(/14 %/);
  expect(
    screen.getByRole('button', { name: /Spider mites/ })
  ).toHaveTextContent(/6 %/);
});

it('shows a badge for each treatment in the UK, with its scope and date', () => {
  const badges = screen.getAllByText(/^(Authorized|Not authorized|Unknown)$/);
  expect(badges.map(badge => badge.props['children'])).toEqual([
    'Authorized',
    'Not authorized',
    'Unknown',
  ]);
  expect(screen.getByText('Treatments · United Kingdom')).toBeOnTheScreen();
  expect(screen.getByText('For some crops · March 2023')).toBeOnTheScreen();
  expect(screen.getByText('For this crop · 2024')).toBeOnTheScreen();
});

it('shows the stage warning of a treatment', () => {
  expect(
    screen.getByText(/Sulphur: never put sulphur on the flowers/)
  ).toBeOnTheScreen();
});

it('saves the result as a problem entry of the pot, with the photo', async () => {
  await pressControl('Save to Pot B’s journal');
  await screen.findByRole('button', { name: 'Open the journal' });

  const [diagnosis] = listDiagnoses(device.scope.database);
  const batch = findEntryBatch(device.scope.database, diagnosis!.id);
  expect(batch?.entries).toMatchObject([
    {
      type: 'problem',
      potId: diagnosis!.potId,
      note: expect.stringContaining('Plant doctor: Powdery mildew'),
    },
  ]);
  expect(batch?.photos).toHaveLength(1);
});
