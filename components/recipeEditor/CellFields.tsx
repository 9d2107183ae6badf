import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DoseRateField } from '@/components/forms/DoseRateField';
import { AppText, Column, Notice, NumberField, Row } from '@/components/ui';
import { NUMBER_RULES } from '@/domain/limits';
import { EMPTY_CELL, type CellInput } from '@/domain/recipes/recipeForm';
import { useFormatter } from '@/hooks/useFormatter';

interface CellProps {
  cell: CellInput;
  onChange: (cell: CellInput) => void;
}

/** Says why an imported cell is marked, and lets the grower accept it as it is. */
function FlagNotice({ cell, onChange }: CellProps) {
  const { t } = useTranslation();
  if (!cell.flag) return null;
  return (
    <Notice
      message={t(`recipes.review.flags.${cell.flag}`)}
      action={{
        label: t(
          cell.flag === 'implausible'
            ? 'recipes.review.accept'
            : 'recipes.review.leaveEmpty'
        ),
        onPress: () => onChange({ ...cell, flag: null }),
      }}
    />
  );
}

interface DoseFieldProps extends CellProps {
  label: string;
}

/** Typing a dose replaces the range that a copied or imported chart gave. */
export function DoseField({ label, cell, onChange }: DoseFieldProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <Column gap="xs">
      <Row gap="sm" wrap>
        <Column fill style={styles.doseLabel}>
          <AppText variant="bodyStrong" color={cell.flag ? 'amber' : 'text'}>
            {label}
          </AppText>
          {typeof cell.max === 'number' && (
            <AppText variant="caption" color="muted">
              {t('recipes.editor.doseMax', {
                dose: formatQuantity(cell.max, 'doseRate'),
              })}
            </AppText>
          )}
        </Column>
        <DoseRateField
          label={label}
          value={cell.min}
          onChange={min => onChange({ ...EMPTY_CELL, min })}
        />
      </Row>
      <FlagNotice cell={cell} onChange={onChange} />
    </Column>
  );
}

interface TargetRangeFieldsProps extends CellProps {
  quantity: 'ph' | 'ec';
  isReversed: boolean;
}

export function TargetRangeFields({
  quantity,
  isReversed,
  cell,
  onChange,
}: TargetRangeFieldsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row gap="md" align="flex-start">
        {(['min', 'max'] as const).map(bound => (
          <NumberField
            key={bound}
            fill
            label={t(`recipes.editor.${quantity}.${bound}`)}
            rule={NUMBER_RULES[quantity]}
            value={cell[bound]}
            error={
              isReversed && bound === 'max'
                ? t('recipes.editor.rangeReversed')
                : undefined
            }
            onChange={text => onChange({ ...cell, [bound]: text, flag: null })}
          />
        ))}
      </Row>
      <FlagNotice cell={cell} onChange={onChange} />
    </Column>
  );
}

const styles = StyleSheet.create({ doseLabel: { minWidth: 110 } });
