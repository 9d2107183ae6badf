import { render, screen } from '@testing-library/react-native';
import { NumberField, SwitchRow } from '@/components/ui';
import { NUMBER_RULES } from '@/domain/limits';

it('labels a switch with the prop that the native control reads', () => {
  render(<SwitchRow title="Daily reminder" value onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp(
    'accessibilityLabel',
    'Daily reminder'
  );
});

it.each([
  ['selects a prefilled value', 6, true],
  ['does not select typed text', '6', false],
])('%s in a focused number field', (_name, value, expected) => {
  render(
    <NumberField
      label="pH"
      rule={NUMBER_RULES.ph}
      value={value}
      onChange={jest.fn()}
    />
  );

  expect(screen.getByLabelText('pH')).toHaveProp('selectTextOnFocus', expected);
});
