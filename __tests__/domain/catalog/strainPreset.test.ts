import { buildStrainPreset } from '@/domain/catalog/strainPreset';

it.each([
  ['photo', 10, '2027-04-15', '2027-06-24'],
  ['auto', 5, '2027-04-08', '2027-05-13'],
] as const)(
  'schedules a %s strain of %d weeks to flower from %s to %s',
  (type, floweringWeeks, flowering, drying) => {
    const preset = buildStrainPreset(
      {
        id: 'strain',
        name: 'Strain',
        type,
        floweringWeeks,
        heightClass: 'tall',
      },
      '2027-03-01'
    );

    expect(preset.schedule.stagePlan).toMatchObject({ flowering, drying });
  }
);
