import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

/** The start of each row's accessible name, by screenshot name. */
const CALCULATOR_GROUPS = {
  'light and climate': {
    ppfd: /^PPFD How/,
    dli: /^DLI/,
    'ppfd-for-dli': /^PPFD for/,
    dimmer: /^Light dimmer/,
    vpd: /^VPD/,
    'dew-point': /^Dew point/,
    co2: /^CO₂/,
  },
  'water and harvest': {
    watering: /^Watering/,
    'reverse-osmosis': /^EC and/,
    reservoir: /^Reservoir mix/,
    harvest: /^Harvest estimate/,
    'flip-height': /^Height at/,
    electricity: /^Electricity use/,
    'cost-per-gram': /^Cost per gram/,
  },
};

for (const [groupName, calculators] of Object.entries(CALCULATOR_GROUPS)) {
  test(`${groupName} calculators`, async ({ app }) => {
    await app.startWithSampleGrows();
    await app.pressControl('Tools', 'tab');
    for (const [name, rowName] of Object.entries(calculators)) {
      await app.pressControl(rowName);
      await captureScreen(app, `calculator-${name}`);
      await app.pressControl('Back');
    }
  });
}

test('calculator states', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.pressControl('Tools', 'tab');
  await captureScreen(app, 'tools');
  await app.pressControl(/^VPD/);
  await app.fillField('Humidity', '120');
  await captureScreen(app, 'calculator-invalid');
  await app.fillField('Humidity', '95');
  await app.pressControl('How this is worked out');
  await app.getText(/^SVP is/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'calculator-method');
  await app.pressControl('Back');
  await app.pressControl(/^Light dimmer/);
  await app.fillField('Target PPFD', '900');
  await captureScreen(app, 'calculator-lamp-too-weak');
  await app.pressControl('Back');
  await app.pressControl(/^Reservoir mix/);
  await app.pressControl('Fill from my grow');
  await captureScreen(app, 'calculator-grow-sheet');
  await app.pressControl(/^Cabinet Indoor/);
  await captureScreen(app, 'calculator-filled');
  await app.pressControl('Lower the EC', 'radio');
  await app.fillField('EC now', '2.8');
  await captureScreen(app, 'calculator-dilution');
});

test('catalogs', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.pressControl('Tools', 'tab');
  await app.pressControl(/^Strains/);
  await captureScreen(app, 'strains');
  await app.pressControl('Flowering');
  await captureScreen(app, 'strains-filter');
  await app.pressControl(/^7.+8 weeks/, 'radio');
  await app.fillField('Search strains', 'tomato');
  await captureScreen(app, 'strains-no-match');
  await app.pressControl('Show all strains');
  await app.fillField('Search strains', 'northern');
  await app.pressControl(/^Northern Lights Photoperiod/);
  await captureScreen(app, 'strain');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl(/^Lamps/);
  await app.pressControl('Fits my room');
  await app.pressControl(/^Main tent/, 'radio');
  await captureScreen(app, 'lamps');
  await app.fillField('Search lamps', 'candle');
  await captureScreen(app, 'lamps-no-match');
  await app.fillField('Search lamps', 'gavita900');
  await app.pressControl(/^Gavita 900e/);
  await captureScreen(app, 'lamp');
  await app.pressControl('Add to a room');
  await captureScreen(app, 'lamp-add');
  await app.pressControl('Close');
  await app.runDevAction('Expired');
  await captureScreen(app, 'lamp-read-only');
});

test('imperial units without a grow', async ({ app }) => {
  await app.startTrial();
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^Units/);
  await app.pressControl(/^Imperial/, 'radio');
  await app.pressControl('Tools', 'tab');
  await app.pressControl(/^VPD/);
  await captureScreen(app, 'calculator-vpd-imperial');
  await app.pressControl('Back');
  await app.pressControl(/^Reservoir mix/);
  await captureScreen(app, 'calculator-reservoir-imperial');
  await app.pressControl('Back');
  await app.pressControl(/^Cost per ounce/);
  await captureScreen(app, 'calculator-cost-imperial');
  await app.pressControl('Back');
  await app.pressControl(/^Lamps/);
  await app.fillField('Search lamps', 'solarxtreme 640');
  await app.pressControl(/^California Lightworks SolarXtreme 640/);
  await captureScreen(app, 'lamp-imperial');
});
