import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { RecipeFormInput, RecipeFormValues } from '@/domain/recipeForm';

export function useRecipeForm(): UseFormReturn<
  RecipeFormInput,
  unknown,
  RecipeFormValues
> {
  return useFormContext();
}
