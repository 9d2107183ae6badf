import { screen, waitFor } from '@testing-library/react-native';
import { listGrowStates } from '@/database/grows/growState.repository';
import type { SampleGrow } from '@/dev/samples/sampleGrow';
import { useSettingsStore } from '@/stores/settings.store';
import { TODAY } from '../support/builders';
import { buildErrorResponse } from '../support/fakeApiServer';
import { buildForecast } from '../support/forecast';
import {
  fillField,
  openGrow,
  pressControl,
  renderApp,
  renderAppOnTab,
  setOffline,
} from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';
import { createTestRoom } from '../support/testRoom';

const BERLIN = { name: 'Berlin', latitude: 52.52437, longitude: 13.41053 };
const CREDIT = 'Weather data by Open-Meteo.com';

describe('the grow editor', () => {
  async function openCitySearch() {
    const device = await createSubscribedDevice();
    device.server.setRoute('GET /locations', ({ params }) => ({
      status: 200,
      data: {
        locations:
          params.query === 'Ber'
            ? [{ ...BERLIN, id: 1, region: null, country: 'Germany' }]
            : [],
      },
    }));
    await renderApp(device);
    await pressControl('Create your first grow');
    await fillField('Name', 'Garden');
    await pressControl('Outdoor', 'radio');
    await pressControl(/^City:/);
    return device;
  }

  it('stores the city with rounded coordinates and the flowering date that it proposed', async () => {
    const { scope } = await openCitySearch();
    await fillField('Search cities', 'Ber');
    await pressControl('Berlin');
    await screen.findByText(/expect the first flowers around 19 August 2027/);
    await pressControl('Create grow');
    await screen.findByText('Outside in Berlin');

    const { grow } = listGrowStates(scope.database, 'active', TODAY)[0]!;
    expect(grow.location).toEqual({
      name: 'Berlin',
      latitude: 52.5,
      longitude: 13.4,
    });
    expect(grow.stagePlan.flowering).toBe('2027-08-19');
  });

  it('drops the proposed date for an autoflower', async () => {
    await openCitySearch();
    await fillField('Search cities', 'Ber');
    await pressControl('Berlin');
    await pressControl('Autoflower', 'radio');
    expect(
      await screen.findByRole('button', { name: 'Flowering' })
    ).toHaveTextContent(/20 Jul/);
  });

  it('offers the proposed date to a grow with another one', async () => {
    const { device } = await createTestRoom({
      setting: 'outdoor',
      location: BERLIN,
    });
    await renderApp(device);
    await openGrow('Tent');
    await pressControl('Grow options');
    await pressControl('Edit grow');
    await pressControl('Use this date');
    expect(
      await screen.findByRole('button', { name: 'Flowering' })
    ).toHaveTextContent(/19 Aug/);
  });

  it('says when no city matches', async () => {
    await openCitySearch();
    await fillField('Search cities', 'Xyz');
    expect(await screen.findByText('No match')).toBeOnTheScreen();
  });

  it('says when the city search fails', async () => {
    const { server } = await openCitySearch();
    server.setRoute('GET /locations', () =>
      buildErrorResponse(503, 'weather_unavailable')
    );
    await fillField('Search cities', 'Ber');
    expect(
      await screen.findByText(/^City search is not available/)
    ).toBeOnTheScreen();
  });

  it('saves an outdoor grow offline, without a city', async () => {
    await openCitySearch();
    await setOffline(true);
    await screen.findByText(
      'You can save the grow now and add the city later.'
    );
    await pressControl('Dismiss');
    await pressControl('Create grow');
    expect(await screen.findByText('Add a city')).toBeOnTheScreen();
  });
});

describe('Today', () => {
  async function createOutdoorDevice(fields?: Partial<SampleGrow>) {
    const { device } = await createTestRoom({
      setting: 'outdoor',
      location: BERLIN,
      ...fields,
    });
    const days = buildForecast(TODAY, [
      {},
      { minTemperatureC: -0.3 },
      { maxWindGustKmh: 58 },
      { maxTemperatureC: null, weatherCode: null },
      {},
      {},
      {},
    ]);
    device.server.setRoute('GET /weather', () => ({
      status: 200,
      data: { days },
    }));
    return device;
  }

  it('shows seven days with their advice and the credit', async () => {
    await renderAppOnTab(await createOutdoorDevice(), 'Today');
    expect(await screen.findByText(CREDIT)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/ · Low /)).toHaveLength(7);
    expect(screen.getByText(/^Sunday: down to 0 °C/)).toBeOnTheScreen();
  });

  it('leaves out values that the forecast lacks', async () => {
    await renderAppOnTab(await createOutdoorDevice(), 'Today');
    expect(await screen.findByLabelText('Tuesday · Low 14°')).toBeOnTheScreen();
  });

  it('gives the advice in imperial units', async () => {
    const device = await createOutdoorDevice();
    useSettingsStore.setState({ unitSystem: 'imperial' });
    await renderAppOnTab(device, 'Today');
    expect(
      await screen.findByText(/^Monday: gusts up to 36 mph/)
    ).toBeOnTheScreen();
  });

  it('sends only coordinates rounded to 0.1°', async () => {
    const device = await createOutdoorDevice();
    await renderAppOnTab(device, 'Today');
    await screen.findByText(CREDIT);
    expect(
      device.server.listRequests('GET /weather').map(({ params }) => params)
    ).toEqual([{ lat: 52.5, lon: 13.4 }]);
  });

  it('hides the forecast and keeps the day length when the request fails', async () => {
    const device = await createOutdoorDevice();
    device.server.setRoute('GET /weather', () =>
      buildErrorResponse(503, 'weather_unavailable')
    );
    await renderAppOnTab(device, 'Today');
    await waitFor(() =>
      expect(device.server.listRequests('GET /weather')).toHaveLength(1)
    );
    expect(await screen.findByText('16 h 46 min')).toBeOnTheScreen();
    expect(screen.queryByText(CREDIT)).not.toBeOnTheScreen();
  });

  it('loads the forecast when the connection returns', async () => {
    const device = await createOutdoorDevice();
    await setOffline(true);
    await renderAppOnTab(device, 'Today');
    await screen.findByText('Day length');
    await setOffline(false);
    expect(await screen.findByText(CREDIT)).toBeOnTheScreen();
  });

  it('requests no forecast after the harvest', async () => {
    const device = await createOutdoorDevice({ dayNumber: 105 });
    await renderAppOnTab(device, 'Today');
    await screen.findByText('Targets');
    expect(device.server.listRequests('GET /weather')).toEqual([]);
  });
});
