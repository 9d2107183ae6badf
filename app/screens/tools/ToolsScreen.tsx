import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CalculatorList } from '@/components/calculators/CalculatorList';
import { ToolTile } from '@/components/tools/ToolTile';
import {
  Screen,
  ScrollBody,
  SectionHeader,
  StatusChip,
  TabHeader,
  TileGrid,
} from '@/components/ui';
import { isLowStock } from '@/domain/inventory/inventory';
import { useInventoryItems } from '@/hooks/inventory/useInventory';

export function ToolsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: inventoryItems = [] } = useInventoryItems();
  const lowItemCount = inventoryItems.filter(isLowStock).length;

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Tools')} />
      <ScrollBody>
        <TileGrid maxColumnCount={2}>
          <ToolTile
            icon="flask-outline"
            tone="blue"
            title={t('tools.recipes.title')}
            summary={t('tools.recipes.summary')}
            onPress={() => navigation.navigate('Recipes')}
          />
          <ToolTile
            icon="cube-outline"
            tone="violet"
            title={t('tools.inventory.title')}
            summary={t('tools.inventory.summary')}
            onPress={() => navigation.navigate('Inventory')}
          >
            {lowItemCount > 0 && (
              <StatusChip
                tone="amber"
                label={t('tools.inventory.lowCount', { count: lowItemCount })}
              />
            )}
          </ToolTile>
          <ToolTile
            icon="leaf-outline"
            tone="green"
            title={t('tools.strains.title')}
            summary={t('tools.strains.summary')}
            onPress={() => navigation.navigate('StrainCatalog')}
          />
          <ToolTile
            icon="bulb-outline"
            tone="amber"
            title={t('tools.lamps.title')}
            summary={t('tools.lamps.summary')}
            onPress={() => navigation.navigate('LampCatalog')}
          />
        </TileGrid>
        <SectionHeader title={t('tools.calculators')} />
        <CalculatorList />
      </ScrollBody>
    </Screen>
  );
}
