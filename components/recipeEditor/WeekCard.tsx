import { useImperativeHandle, useRef, type Ref } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppButton,
  CollapsibleCard,
  Row,
  SwitchRow,
  TextButton,
  type CollapsibleCardHandle,
} from '@/components/ui';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { countFlaggedCells, type WeekInput } from '@/domain/recipes/recipeForm';
import { useRecipeForm } from '@/hooks/recipes/useRecipeForm';
import type { WeekCardHandle } from '@/hooks/recipes/useWeekReveal';
import { DoseField, TargetRangeFields } from './CellFields';

interface WeekCardProps {
  /** The index in the form's `weeks`. */
  index: number;
  weekNumber: number;
  shouldOpen: boolean;
  onRemove: () => void;
  ref: Ref<WeekCardHandle>;
}

export function WeekCard({
  index,
  weekNumber,
  shouldOpen,
  onRemove,
  ref,
}: WeekCardProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  const { control, getValues, setValue, trigger } = useRecipeForm();
  const { errors, isSubmitted } = useFormState({ control });
  const [week, products] = useWatch({
    control,
    name: [`weeks.${index}`, 'products'],
  });
  const weekErrors = errors.weeks?.[index];
  const flagCount = countFlaggedCells([week]);
  const doseCount = week.doses.filter(cell => cell.min).length;
  const viewRef = useRef<View>(null);
  const cardRef = useRef<CollapsibleCardHandle>(null);
  useImperativeHandle(ref, () => ({
    expandCard: () => cardRef.current?.expandCard(),
    getView: () => viewRef.current,
  }));

  function changeWeek(changes: Partial<WeekInput>): void {
    setValue(`weeks.${index}`, { ...week, ...changes }, { shouldDirty: true });
    // A dose can also resolve an error on its product, so the whole form is validated.
    if (isSubmitted) void trigger();
  }

  function copyPreviousWeek(): void {
    const { doses, ph, ec } = getValues(`weeks.${index - 1}`);
    changeWeek({ doses, ph, ec });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      doseCount === 0 ||
      (await requestConfirmation({
        title: t('recipes.editor.removeWeekTitle', { week: weekNumber }),
        message: t('recipes.editor.removeWeekMessage'),
        confirmLabel: t('recipes.editor.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) onRemove();
  }

  function getSummary(): string {
    if (flagCount > 0)
      return t('recipes.review.weekSummary', { count: flagCount });
    if (week.isFlush) return t('recipes.editor.flush');
    return doseCount > 0
      ? t('catalog.productCount', { count: doseCount })
      : t('common.waterOnly');
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <CollapsibleCard
        ref={cardRef}
        title={t('recipes.week', { week: weekNumber })}
        summary={getSummary()}
        shouldOpen={shouldOpen || flagCount > 0 || Boolean(weekErrors)}
      >
        {index > 0 && (
          <AppButton
            variant="tonal"
            icon="copy-outline"
            label={t('recipes.editor.sameAsLastWeek')}
            onPress={copyPreviousWeek}
          />
        )}
        {week.doses.map((cell, productIndex) => (
          <DoseField
            key={productIndex}
            label={
              products[productIndex]?.name.trim() ||
              t('recipes.editor.unnamedDose', { number: productIndex + 1 })
            }
            cell={cell}
            onChange={changedCell =>
              changeWeek({
                doses: week.doses.map((other, otherIndex) =>
                  otherIndex === productIndex ? changedCell : other
                ),
              })
            }
          />
        ))}
        {(['ph', 'ec'] as const).map(quantity => (
          <TargetRangeFields
            key={quantity}
            quantity={quantity}
            cell={week[quantity]}
            isReversed={
              weekErrors?.[quantity]?.max?.message === 'rangeReversed'
            }
            onChange={cell => changeWeek({ [quantity]: cell })}
          />
        ))}
        {(week.stage === 'flowering' || week.isFlush) && (
          <SwitchRow
            title={t('recipes.editor.flush')}
            subtitle={t('recipes.editor.flushHint')}
            value={week.isFlush}
            onChange={isFlush => changeWeek({ isFlush })}
          />
        )}
        <Row>
          <TextButton
            color="red"
            label={t('recipes.editor.removeWeek')}
            onPress={confirmRemoval}
          />
        </Row>
      </CollapsibleCard>
    </View>
  );
}
