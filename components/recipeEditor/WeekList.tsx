import { Fragment, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton, AppText, Column, SectionHeader } from '@/components/ui';
import {
  buildEmptyWeek,
  MAX_WEEKS_PER_STAGE,
} from '@/domain/recipes/recipeForm';
import {
  GROWING_STAGES,
  listStagesAfter,
  type GrowingStage,
} from '@/domain/stage';
import { useRecipeForm } from '@/hooks/recipes/useRecipeForm';
import type { WeekCardHandle } from '@/hooks/recipes/useWeekReveal';
import { WeekCard } from './WeekCard';

interface WeekListProps {
  /** Starts with the first week expanded. */
  isBlankRecipe: boolean;
  registerWeek: (index: number, handle: WeekCardHandle | null) => void;
}

export function WeekList({ isBlankRecipe, registerWeek }: WeekListProps) {
  const { t } = useTranslation();
  const { control, getValues } = useRecipeForm();
  const { fields, insert, remove } = useFieldArray({ control, name: 'weeks' });
  const [addedIndex, setAddedIndex] = useState(isBlankRecipe ? 0 : null);

  function addWeek(stage: GrowingStage): void {
    const laterStages = listStagesAfter(stage);
    const index = fields.filter(
      week => !laterStages.includes(week.stage)
    ).length;
    insert(index, buildEmptyWeek(stage, getValues('products').length), {
      shouldFocus: false,
    });
    setAddedIndex(index);
  }

  function removeWeek(index: number): void {
    remove(index);
    setAddedIndex(null);
  }

  return GROWING_STAGES.map(stage => {
    const weeks = fields.filter(week => week.stage === stage);
    return (
      <Fragment key={stage}>
        <SectionHeader title={t(`common.stages.${stage}`)} />
        <Column gap="sm">
          {weeks.length === 0 && (
            <AppText variant="caption" color="muted">
              {t(
                stage === 'seedling'
                  ? 'recipes.notes.noSeedling'
                  : 'recipes.editor.noWeeks'
              )}
            </AppText>
          )}
          {weeks.map((week, indexInStage) => {
            const index = fields.indexOf(week);
            return (
              <WeekCard
                key={week.id}
                ref={handle => registerWeek(index, handle)}
                index={index}
                weekNumber={indexInStage + 1}
                shouldOpen={index === addedIndex}
                onRemove={() => removeWeek(index)}
              />
            );
          })}
          <AppButton
            variant="tonal"
            icon="add"
            label={t(`recipes.editor.addWeek.${stage}`)}
            isDisabled={weeks.length >= MAX_WEEKS_PER_STAGE}
            onPress={() => addWeek(stage)}
          />
        </Column>
      </Fragment>
    );
  });
}
