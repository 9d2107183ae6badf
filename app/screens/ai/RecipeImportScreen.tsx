import { useTranslation } from 'react-i18next';
import { PremiumGuard } from '@/components/billing/PremiumGuard';
import { RecipeImportForm } from '@/components/recipeImport/RecipeImportForm';
import { Screen, ScreenHeader } from '@/components/ui';

export function RecipeImportScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader isModal title={t('ai.import.title')} />
      <PremiumGuard feature="import">
        <RecipeImportForm />
      </PremiumGuard>
    </Screen>
  );
}
