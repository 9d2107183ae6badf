import {
  buildEntryFormInput,
  buildEntryFormSchema,
  buildEntryTime,
  buildVolumeGroups,
  type EntryFormInput,
} from '@/domain/journal/entryForm';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { buildGrowState, buildPot, getDateOfDay } from '../../support/builders';

function buildContext(pots = [buildPot()]) {
  return {
    state: buildGrowState({ pots }),
    batch: null,
    today: getDateOfDay(27),
  };
}

function parseForm(
  fields: Partial<EntryFormInput>,
  settings = DEFAULT_SETTINGS,
  storedPhotoCount = 0
) {
  const input = buildEntryFormInput(buildContext(), {
    type: 'feed',
    potIds: [],
  });
  return buildEntryFormSchema(settings, storedPhotoCount).safeParse({
    ...input,
    ...fields,
  });
}

it.each([
  ['feed', 'ph', '14.1'],
  ['feed', 'ecIn', '10.1'],
  ['feed', 'runoffPh', '-1'],
  ['feed', 'runoffEc', '11'],
  ['climate', 'tempC', '51'],
  ['climate', 'rh', '101'],
] as const)('refuses a %s with %s %s', (type, field, text) => {
  expect(parseForm({ type, [field]: text }).error?.issues).toMatchObject([
    { path: [field], message: 'outOfRange' },
  ]);
});

it('refuses a volume above 100 L', () => {
  const volumes = [{ potIds: ['pot-A'], defaultVolumeL: 2.2, volumeL: '101' }];
  expect(parseForm({ volumes }).error?.issues).toMatchObject([
    { path: ['volumes', 0, 'volumeL'] },
  ]);
});

it('reads a decimal comma, and a blank as not measured', () => {
  expect(parseForm({ ph: '6,2', ecIn: ' ' }).data).toMatchObject({
    ph: 6.2,
    ecIn: null,
  });
});

it('converts typed Fahrenheit', () => {
  expect(
    parseForm(
      { type: 'climate', tempC: '77' },
      { ...DEFAULT_SETTINGS, unitSystem: 'imperial' }
    ).data?.tempC
  ).toBe(25);
});

it('drops what was typed under another type', () => {
  expect(
    parseForm({ type: 'note', note: 'Fan', ph: '15', tempC: '20' }).data
  ).toMatchObject({ ph: null, tempC: null, volumes: [] });
});

it.each([
  ['watering', 'potIds'],
  ['climate', 'tempC'],
  ['height', 'heightCm'],
  ['photo', 'newPhotos'],
  ['problem', 'note'],
  ['note', 'note'],
] as const)('refuses an empty %s entry at %s', (type, field) => {
  expect(parseForm({ type, volumes: [] }).error?.issues).toMatchObject([
    { path: [field], message: 'required' },
  ]);
});

it('refuses to remove the last photo of a photo entry', () => {
  expect(
    parseForm(
      { type: 'photo', removedPhotoIds: ['photo'] },
      DEFAULT_SETTINGS,
      1
    ).success
  ).toBe(false);
});

describe('buildVolumeGroups', () => {
  const context = buildContext([
    buildPot({ label: 'A', volumeL: 10 }),
    buildPot({ label: 'B', volumeL: 20 }),
    buildPot({ label: 'C', volumeL: 10 }),
    buildPot({ label: 'D', removedOn: getDateOfDay(20) }),
  ]);

  it('gives the present pots their planned volumes', () => {
    expect(
      buildVolumeGroups(context, { potIds: [], time: null, volumes: [] })
    ).toMatchObject([
      { potIds: ['pot-A', 'pot-C'], volumeL: 2 },
      { potIds: ['pot-B'], volumeL: 4 },
    ]);
  });

  it('uses the stage of a back-dated entry', () => {
    const time = { date: getDateOfDay(10), loggedAt: 0 };
    expect(
      buildVolumeGroups(context, { potIds: ['pot-A'], time, volumes: [] })
    ).toMatchObject([{ volumeL: 1 }]);
  });

  it('keeps a typed volume when the selection changes', () => {
    const volumes = [{ potIds: ['pot-A'], defaultVolumeL: 2, volumeL: '1,5' }];
    expect(
      buildVolumeGroups(context, { potIds: ['pot-C'], time: null, volumes })
    ).toMatchObject([{ potIds: ['pot-C'], volumeL: '1,5' }]);
  });
});

it('limits the time of an entry to now', () => {
  const now = new Date('2027-06-12T07:00');
  expect(buildEntryTime('2027-06-12', 19, 30, now).loggedAt).toBe(
    now.getTime()
  );
});
