import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Column, Notice, NumberField, Row } from '@/components/ui';
import { NUMBER_RULES } from '@/domain/limits';
import { DOSE_RULE, EMPTY_CELL, type CellInput } from '@/domain/recipeForm';
import { useFormatter } from '@/hooks/useFormatter';

/** Fits "15.14 ml/US gal" at the default text size. */
const DOSE_FIELD_WIDTH = 156;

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
  const { fontScale } = useWindowDimensions();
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
        <View style={{ width: DOSE_FIELD_WIDTH * fontScale }}>
          <NumberField
            isLabelHidden
            label={label}
            rule={DOSE_RULE}
            value={cell.min}
            onChange={min => onChange({ ...EMPTY_CELL, min })}
          />
        </View>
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
