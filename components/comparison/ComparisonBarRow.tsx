import { FigureValue } from '@/components/report/FigureValue';
import { ValueBar } from '@/components/ui';
import type { GrowReport } from '@/domain/harvest/growReport';
import type { Quantity } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { getColumnColor } from './columnColor';
import { ComparisonRow, type ComparisonRowProps } from './ComparisonRow';

interface ComparisonBarRowProps extends Pick<
  ComparisonRowProps,
  'label' | 'reports'
> {
  quantity: Quantity;
  getValue: (report: GrowReport) => number | null;
}

export function ComparisonBarRow({
  quantity,
  getValue,
  ...rowProps
}: ComparisonBarRowProps) {
  const { formatQuantity } = useFormatter();
  const maxValue = Math.max(
    ...rowProps.reports.map(report => getValue(report) ?? 0)
  );
  return (
    <ComparisonRow
      {...rowProps}
      getText={report => {
        const value = getValue(report);
        return value === null ? null : formatQuantity(value, quantity);
      }}
      renderCell={(report, columnIndex) => (
        <>
          <FigureValue value={getValue(report)} quantity={quantity} />
          <ValueBar
            value={getValue(report)}
            maxValue={maxValue}
            color={getColumnColor(columnIndex)}
          />
        </>
      )}
    />
  );
}
