import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type {
  RecipeFormInput,
  RecipeFormValues,
} from '@/domain/recipes/recipeForm';

export function useRecipeForm(): UseFormReturn<
  RecipeFormInput,
  unknown,
  RecipeFormValues
> {
  return useFormContext();
}
