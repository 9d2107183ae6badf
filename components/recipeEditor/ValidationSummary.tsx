import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, ChipButton, Column } from '@/components/ui';
import { countFlaggedCells } from '@/domain/recipes/recipeForm';
import { useRecipeForm } from '@/hooks/recipes/useRecipeForm';
import { SPACING } from '@/theme/metrics';

interface ValidationSummaryProps {
  /** Receives the index in the form's `weeks`. */
  onSelectWeek: (index: number) => void;
}

/** Says why the recipe cannot be saved and in which weeks, since the field at fault may be off screen. */
export function ValidationSummary({ onSelectWeek }: ValidationSummaryProps) {
  const { t } = useTranslation();
  const { control } = useRecipeForm();
  const weeks = useWatch({ control, name: 'weeks' });
  const { errors } = useFormState({ control });
  const flagCount = countFlaggedCells(weeks);
  const hasErrors = Object.keys(errors).length > 0;
  if (flagCount === 0 && !hasErrors) return null;

  const invalidWeeks = weeks.filter(
    (week, index) => countFlaggedCells([week]) > 0 || errors.weeks?.[index]
  );
  return (
    <Column>
      <AppText
        variant="label"
        align="center"
        role="alert"
        color={hasErrors ? 'red' : 'amber'}
      >
        {flagCount > 0
          ? t('recipes.review.remaining', { count: flagCount })
          : t('recipes.editor.invalid')}
      </AppText>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.weeks}
      >
        {invalidWeeks.map(week => (
          <ChipButton
            key={weeks.indexOf(week)}
            label={t('recipes.review.showWeek')}
            value={t('ai.stageWeek', {
              stage: t(`common.stages.${week.stage}`),
              week:
                weeks
                  .filter(({ stage }) => stage === week.stage)
                  .indexOf(week) + 1,
            })}
            icon="arrow-forward"
            onPress={() => onSelectWeek(weeks.indexOf(week))}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  weeks: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
});
