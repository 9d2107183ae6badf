import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppButton, FormBody } from '@/components/ui';
import type { Recipe } from '@/domain/recipes/recipe';
import {
  toRecipeFormInput,
  type RecipeDraft,
} from '@/domain/recipes/recipeDraft';
import {
  buildNewRecipeInput,
  buildRecipeFormSchema,
} from '@/domain/recipes/recipeForm';
import { useSaveRecipe } from '@/hooks/recipes/useRecipeMutations';
import { useWeekReveal } from '@/hooks/recipes/useWeekReveal';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { SPACING } from '@/theme/metrics';
import { ImportNotice } from './ImportNotice';
import { ProductFields } from './ProductFields';
import { RecipeDetailFields } from './RecipeDetailFields';
import { ValidationSummary } from './ValidationSummary';
import { WeekList } from './WeekList';

interface RecipeFormProps {
  /** The recipe to replace. Null creates one. */
  recipe: Recipe | null;
  /** The initial values. Without it the form starts blank. */
  draft: RecipeDraft | undefined;
}

export function RecipeForm({ recipe, draft }: RecipeFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(buildRecipeFormSchema(useUnitPreferences())),
    defaultValues: draft ? toRecipeFormInput(draft) : buildNewRecipeInput(),
  });
  const { scrollRef, contentRef, registerWeek, revealWeek } = useWeekReveal();
  const isImport = draft?.source === 'ai_import';
  const closeEditor = useDiscardGuard(form.formState.isDirty || isImport);
  const saveRecipe = useSaveRecipe(({ id }) => {
    closeEditor();
    if (!recipe) navigation.navigate('Recipe', { recipeId: id });
  });
  const submitForm = form.handleSubmit(values =>
    saveRecipe.mutate({
      id: recipe?.id ?? randomUUID(),
      source: recipe?.source ?? draft?.source ?? 'manual',
      values,
    })
  );

  return (
    <FormProvider {...form}>
      <FormBody
        scrollRef={scrollRef}
        footer={
          <WriteGuard>
            <ValidationSummary onSelectWeek={revealWeek} />
            <AppButton
              label={t('recipes.editor.save')}
              isDisabled={saveRecipe.isSuccess}
              onPress={submitForm}
            />
          </WriteGuard>
        }
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {isImport && <ImportNotice draft={draft} />}
          <RecipeDetailFields />
          <ProductFields isImport={isImport} />
          <WeekList isBlankRecipe={!draft} registerWeek={registerWeek} />
        </View>
      </FormBody>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
