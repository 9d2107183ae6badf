import { useWindowDimensions, View } from 'react-native';
import { NumberField, type NumberFieldProps } from '@/components/ui';
import { DOSE_RULE } from '@/domain/recipes/recipeForm';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';

/** Fits "15.14 ml/L" or "15.14 ml/US gal" at the default text size. */
const FIELD_WIDTHS = { metric: 120, imperial: 156 };

type DoseRateFieldProps = Pick<
  NumberFieldProps,
  'label' | 'value' | 'onChange'
>;

/** A product's dose per volume of water. Only screen readers get `label`. */
export function DoseRateField(fieldProps: DoseRateFieldProps) {
  const { unitSystem } = useUnitPreferences();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={{ width: FIELD_WIDTHS[unitSystem] * fontScale, maxWidth: '100%' }}
    >
      <NumberField {...fieldProps} isLabelHidden rule={DOSE_RULE} />
    </View>
  );
}
