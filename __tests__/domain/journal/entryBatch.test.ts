import { listReadingAlerts } from '@/domain/journal/entryBatch';

const targets = {
  ph: { min: 6, max: 6.5, isTypical: false },
  ec: { min: 1, max: 1.4, isTypical: false },
  isEcAdded: false,
};

it('reports a pH and an EC outside their ranges', () => {
  expect(listReadingAlerts({ ph: 6.8, ecIn: 0.9, targets })).toEqual([
    { field: 'ph', status: 'high' },
    { field: 'ecIn', status: 'low' },
  ]);
});

it('accepts a value on the edge of its range, and a blank', () => {
  expect(listReadingAlerts({ ph: 6.5, ecIn: null, targets })).toEqual([]);
});

it('never reports an EC whose target excludes the source water', () => {
  expect(
    listReadingAlerts({
      ph: null,
      ecIn: 3,
      targets: { ...targets, isEcAdded: true },
    })
  ).toEqual([]);
});
