import { groupStageWarnings, type Treatment } from '@/domain/ai/diagnosis';

function buildTreatment(
  name: string,
  stageWarning: Treatment['stageWarning']
): Treatment {
  return {
    id: null,
    name,
    status: 'unknown',
    scope: null,
    sourceDate: null,
    stageWarning,
  };
}

it('lists each stage warning once, with its treatments', () => {
  const treatments = [
    buildTreatment('Neem oil', 'no_oil_on_flowers'),
    buildTreatment('Predatory mites', null),
    buildTreatment('Sulphur', 'no_sulphur_on_flowers'),
    buildTreatment('Orange oil', 'no_oil_on_flowers'),
  ];
  expect(groupStageWarnings(treatments)).toEqual([
    {
      warning: 'no_oil_on_flowers',
      treatmentNames: ['Neem oil', 'Orange oil'],
    },
    { warning: 'no_sulphur_on_flowers', treatmentNames: ['Sulphur'] },
  ]);
});
