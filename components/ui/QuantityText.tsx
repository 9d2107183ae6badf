import type { Range } from '@/domain/range';
import type { Quantity } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { ValueText, type ValueTextProps } from './ValueText';

interface QuantityTextProps extends Pick<ValueTextProps, 'variant'> {
  /** In the stored unit. */
  value: number | Range;
  quantity: Quantity;
}

/** A `ValueText` in the user's unit. */
export function QuantityText({
  value,
  quantity,
  ...textProps
}: QuantityTextProps) {
  const { formatValue, getUnitSymbol } = useFormatter();
  return (
    <ValueText
      {...textProps}
      value={formatValue(value, quantity)}
      unit={getUnitSymbol(quantity)}
    />
  );
}
