import fc from 'fast-check';
import {
  buildStagePlan,
  getDefaultDurations,
  type StageSchedule,
} from '@/domain/plan/stagePlan';
import {
  applyFloweringProposal,
  calculateDayLengthHours,
  proposeFloweringDate,
  rescheduleForSite,
  type GrowSite,
} from '@/domain/weather/dayLength';

const BERLIN = { name: 'Berlin', latitude: 52.5, longitude: 13.4 };
const SYDNEY = { name: 'Sydney', latitude: -33.9, longitude: 151.2 };
const TROMSO = { name: 'Tromsø', latitude: 69.6, longitude: 19 };
const MIAMI = { name: 'Miami', latitude: 25.8, longitude: -80.2 };
const SITE: GrowSite = {
  setting: 'outdoor',
  photoperiod: 'photo',
  location: BERLIN,
};

function buildSchedule(startDate = '2027-04-15'): StageSchedule {
  return {
    stagePlan: buildStagePlan(startDate, getDefaultDurations('photo', null)),
    confirmedStages: [],
  };
}

it.each([
  { location: BERLIN, date: '2027-06-21', hours: 16.83 },
  { location: SYDNEY, date: '2027-06-21', hours: 9.9 },
  { location: TROMSO, date: '2027-06-21', hours: 24 },
  { location: TROMSO, date: '2027-12-21', hours: 0 },
])(
  'gives $location.name $hours hours on $date',
  ({ location, date, hours }) => {
    expect(calculateDayLengthHours(location, date)).toBeCloseTo(hours, 1);
  }
);

describe('proposeFloweringDate', () => {
  it('returns 18 or 19 August for Berlin, sown 15 April', () => {
    expect(proposeFloweringDate(buildSchedule().stagePlan, SITE)).toMatch(
      /^2027-08-1[89]$/
    );
  });

  it.each([
    {
      location: SYDNEY,
      startDate: '2027-01-05',
      expectedDate: '2027-02-19',
      reason: 'the default is latest',
    },
    {
      location: SYDNEY,
      startDate: '2026-10-01',
      expectedDate: '2027-01-25',
      reason: '35 days after the solstice',
    },
    {
      location: MIAMI,
      startDate: '2027-04-15',
      expectedDate: '2027-05-30',
      reason: 'days never reach 14 hours',
    },
  ])(
    'returns $expectedDate for $location.name, sown $startDate: $reason',
    ({ location, startDate, expectedDate }) => {
      expect(
        proposeFloweringDate(buildSchedule(startDate).stagePlan, {
          ...SITE,
          location,
        })
      ).toBe(expectedDate);
    }
  );

  it.each<Partial<GrowSite>>([
    { setting: 'indoor' },
    { photoperiod: 'auto' },
    { location: null },
  ])('returns null with %j', fields => {
    expect(
      proposeFloweringDate(buildSchedule().stagePlan, { ...SITE, ...fields })
    ).toBeNull();
  });

  it('returns a date from the default on at every latitude', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -90, max: 90 }),
        fc.integer({ min: -180, max: 180 }),
        (latitude, longitude) => {
          const date = proposeFloweringDate(buildSchedule().stagePlan, {
            ...SITE,
            location: { name: '', latitude, longitude },
          });
          expect(date! >= '2027-05-30').toBe(true);
        }
      )
    );
  });
});

describe('applyFloweringProposal', () => {
  const sydneySite = { ...SITE, location: SYDNEY };
  const schedule = buildSchedule('2026-10-01');

  it('moves flowering and the harvest with it', () => {
    expect(
      applyFloweringProposal(schedule, sydneySite, '2026-10-01').stagePlan
    ).toMatchObject({ flowering: '2027-01-25', drying: '2027-03-22' });
  });

  it('leaves confirmed flowering unchanged', () => {
    const confirmed: StageSchedule = {
      ...schedule,
      confirmedStages: ['flowering'],
    };
    expect(applyFloweringProposal(confirmed, sydneySite, '2026-12-01')).toEqual(
      confirmed
    );
  });

  it('does not confirm a proposed date that has passed', () => {
    expect(
      applyFloweringProposal(schedule, sydneySite, '2027-02-01').confirmedStages
    ).toEqual([]);
  });

  it('keeps a vegetative plant vegetative today when the proposed date has passed', () => {
    const stagePlan = buildStagePlan('2026-10-01', {
      ...getDefaultDurations('photo', null),
      vegetative: 150,
    });
    expect(
      applyFloweringProposal(
        { ...schedule, stagePlan },
        sydneySite,
        '2027-02-01'
      ).stagePlan.flowering
    ).toBe('2027-02-02');
  });
});

describe('rescheduleForSite, on a move indoors', () => {
  const indoorSite: GrowSite = { ...SITE, setting: 'indoor' };

  it('returns a proposed date to the default', () => {
    const schedule = applyFloweringProposal(
      buildSchedule(),
      SITE,
      '2027-04-15'
    );
    expect(
      rescheduleForSite(schedule, SITE, indoorSite, '2027-04-15').stagePlan
        .flowering
    ).toBe('2027-05-30');
  });

  it('keeps a date that the grower chose', () => {
    const stagePlan = { ...buildSchedule().stagePlan, flowering: '2027-06-10' };
    expect(
      rescheduleForSite(
        { stagePlan, confirmedStages: [] },
        SITE,
        indoorSite,
        '2027-04-15'
      ).stagePlan.flowering
    ).toBe('2027-06-10');
  });
});
