import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { signOut } from '@/services/auth/session.service';
import { buildRecipe } from '../support/builders';
import {
  fillField,
  pressControl,
  renderApp,
  renderAppOnTab,
} from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

function setKeyboardHeight(height: number) {
  (useKeyboardState as jest.Mock).mockImplementation(select =>
    select({ height })
  );
}

async function openGrowEditor() {
  await renderApp(await createSubscribedDevice());
  await pressControl('Create your first grow');
}

async function logFeed() {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, {
    name: 'Tent',
    dayNumber: 27,
    potCount: 4,
    recipe: buildRecipe(),
  });
  await renderAppOnTab(device, 'Today');
  await pressControl('Log feed for all 4');
  await screen.findByRole('button', { name: 'Undo' });
  return device;
}

beforeEach(() => {
  jest.clearAllMocks();
  setKeyboardHeight(0);
});

describe('a sheet', () => {
  it('gives a list its full height on iOS', async () => {
    await openGrowEditor();

    await pressControl(/^Strain:/);

    expect(await screen.findByTestId('modal-surface')).toHaveStyle({ flex: 1 });
  });

  it('hides the screen behind it from screen readers', async () => {
    await openGrowEditor();

    await pressControl(/^Strain:/);

    await screen.findByLabelText('Search strains');
    expect(screen.queryByRole('button', { name: 'Create grow' })).toBeNull();
  });
});

describe('a dialog', () => {
  it('returns the screen to screen readers when it closes', async () => {
    await openGrowEditor();
    await fillField('Name', 'Tent');
    await pressControl('Close');
    await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());

    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });
});

describe('a field error', () => {
  it('is announced with the field’s label', async () => {
    await openGrowEditor();
    await fillField('Name', ' ');

    await pressControl('Create grow');

    await screen.findByRole('alert');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Name: Fill this in'
    );
  });
});

describe('the snackbar', () => {
  it('is announced', async () => {
    await logFeed();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Feed logged for 4 pots'
    );
  });

  it('stays above the keyboard', async () => {
    setKeyboardHeight(300);

    await logFeed();

    expect(screen.UNSAFE_getByType(Snackbar).props['wrapperStyle']).toEqual({
      bottom: 372,
    });
  });

  it('withdraws Undo on sign-out', async () => {
    const { scope } = await logFeed();

    await act(() => signOut(scope));

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
