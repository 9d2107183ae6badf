import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Portal } from 'react-native-paper';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { AccessibilityLayer } from '@/contexts/OverlayPortal';
import { useNeedsFirstPaywall } from '@/hooks/billing/useEntitlement';
import type { RootStackParamList } from '@/types/navigation';
import { BackgroundTasks } from '../BackgroundTasks';
import { AiConsentScreen } from '../screens/ai/AiConsentScreen';
import { ChatScreen } from '../screens/ai/ChatScreen';
import { DiagnosisScreen } from '../screens/ai/DiagnosisScreen';
import { NewDiagnosisScreen } from '../screens/ai/NewDiagnosisScreen';
import { RecipeImportScreen } from '../screens/ai/RecipeImportScreen';
import { PaywallScreen } from '../screens/billing/PaywallScreen';
import { CustomTaskEditorScreen } from '../screens/customTasks/CustomTaskEditorScreen';
import { GrowEditorScreen } from '../screens/grows/GrowEditorScreen';
import { GrowScreen } from '../screens/grows/GrowScreen';
import { PlanDayScreen } from '../screens/grows/PlanDayScreen';
import { CostEditorScreen } from '../screens/harvest/CostEditorScreen';
import { GrowComparisonScreen } from '../screens/harvest/GrowComparisonScreen';
import { GrowReportScreen } from '../screens/harvest/GrowReportScreen';
import { WeightEditorScreen } from '../screens/harvest/WeightEditorScreen';
import { InventoryItemEditorScreen } from '../screens/inventory/InventoryItemEditorScreen';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { EntryEditorScreen } from '../screens/journal/EntryEditorScreen';
import { GalleryScreen } from '../screens/photos/GalleryScreen';
import { PhotoCompareScreen } from '../screens/photos/PhotoCompareScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { RecipeEditorScreen } from '../screens/recipes/RecipeEditorScreen';
import { RecipeScreen } from '../screens/recipes/RecipeScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { LampEditorScreen } from '../screens/room/LampEditorScreen';
import { PotDetailScreen } from '../screens/room/PotDetailScreen';
import { PotEditorScreen } from '../screens/room/PotEditorScreen';
import { RoomEditorScreen } from '../screens/room/RoomEditorScreen';
import { TransplantScreen } from '../screens/room/TransplantScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { CalculatorScreen } from '../screens/tools/CalculatorScreen';
import { CatalogLampScreen } from '../screens/tools/CatalogLampScreen';
import { CatalogStrainScreen } from '../screens/tools/CatalogStrainScreen';
import { LampCatalogScreen } from '../screens/tools/LampCatalogScreen';
import { StrainCatalogScreen } from '../screens/tools/StrainCatalogScreen';
import { EDITOR_OPTIONS, useStackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

const SUBSCRIBER_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Grow" component={GrowScreen} />
    <Stack.Screen name="PotDetail" component={PotDetailScreen} />
    <Stack.Screen name="PlanDay" component={PlanDayScreen} />
    <Stack.Screen name="GrowReport" component={GrowReportScreen} />
    <Stack.Screen name="GrowComparison" component={GrowComparisonScreen} />
    <Stack.Screen name="Gallery" component={GalleryScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
    <Stack.Screen name="PhotoCompare" component={PhotoCompareScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="Diagnosis" component={DiagnosisScreen} />
    <Stack.Screen name="Recipes" component={RecipesScreen} />
    <Stack.Screen name="Recipe" component={RecipeScreen} />
    <Stack.Screen name="Inventory" component={InventoryScreen} />
    <Stack.Screen name="Calculator" component={CalculatorScreen} />
    <Stack.Screen name="StrainCatalog" component={StrainCatalogScreen} />
    <Stack.Screen name="CatalogStrain" component={CatalogStrainScreen} />
    <Stack.Screen name="LampCatalog" component={LampCatalogScreen} />
    <Stack.Screen name="CatalogLamp" component={CatalogLampScreen} />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="AiConsent" component={AiConsentScreen} />
      <Stack.Screen name="NewDiagnosis" component={NewDiagnosisScreen} />
      <Stack.Screen name="RecipeImport" component={RecipeImportScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="GrowEditor" component={GrowEditorScreen} />
      <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
      <Stack.Screen
        name="CustomTaskEditor"
        component={CustomTaskEditorScreen}
      />
      <Stack.Screen name="WeightEditor" component={WeightEditorScreen} />
      <Stack.Screen name="CostEditor" component={CostEditorScreen} />
      <Stack.Screen name="RoomEditor" component={RoomEditorScreen} />
      <Stack.Screen name="LampEditor" component={LampEditorScreen} />
      <Stack.Screen name="Transplant" component={TransplantScreen} />
      <Stack.Screen name="PotEditor" component={PotEditorScreen} />
      <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
      <Stack.Screen
        name="InventoryItemEditor"
        component={InventoryItemEditorScreen}
      />
    </Stack.Group>
  </>
);

export function RootNavigator() {
  const theme = useAppTheme();
  const stackOptions = useStackOptions();
  const needsFirstPaywall = useNeedsFirstPaywall();
  return (
    <NavigationContainer theme={theme.navigation}>
      {/* Sheets render in this host, inside the account's contexts. */}
      <Portal.Host>
        <AccessibilityLayer>
          <Stack.Navigator screenOptions={stackOptions}>
            {needsFirstPaywall ? (
              <Stack.Screen name="FirstPaywall" component={PaywallScreen} />
            ) : (
              SUBSCRIBER_SCREENS
            )}
          </Stack.Navigator>
        </AccessibilityLayer>
        <BackgroundTasks />
      </Portal.Host>
    </NavigationContainer>
  );
}
