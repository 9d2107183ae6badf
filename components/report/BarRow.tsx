import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  Row,
  ValueBar,
  type ValueBarProps,
} from '@/components/ui';

interface BarRowProps extends ValueBarProps {
  label: string;
  detail?: string | null;
  formatValue: (value: number) => string;
  missingLabel?: string;
}

/** One row of a horizontal bar chart. */
export function BarRow({
  label,
  detail,
  formatValue,
  missingLabel,
  ...barProps
}: BarRowProps) {
  const { t } = useTranslation();
  const { value } = barProps;
  return (
    <Column accessible gap="xs">
      <Row gap="sm">
        <Column fill>
          <AppText>
            {label}
            {detail ? (
              <AppText variant="caption" color="muted">{`  ${detail}`}</AppText>
            ) : null}
          </AppText>
        </Column>
        {value === null ? (
          <AppText variant="caption" color="muted">
            {missingLabel ?? t('harvest.noData')}
          </AppText>
        ) : (
          <AppText variant="bodyStrong">{formatValue(value)}</AppText>
        )}
      </Row>
      <ValueBar {...barProps} />
    </Column>
  );
}
