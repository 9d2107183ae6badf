import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { CalculatorId } from '@/domain/calculators/registry';
import type { CatalogLamp, CatalogStrain } from '@/domain/catalog/catalog';
import type { GrowFormInput } from '@/domain/grows/growForm';
import type { WeightField } from '@/domain/harvest/harvest';
import type { EntryType } from '@/domain/journal/entry';
import type { LocalDate } from '@/domain/localDate';
import type { RecipeDraft } from '@/domain/recipes/recipeDraft';

export type AuthStackParamList = {
  AgeGate: undefined;
  AgeBlock: undefined;
  SignIn: undefined;
  SignInCode: { email: string; resendAfterSeconds: number };
};

export type TabParamList = {
  Grows: undefined;
  Today: undefined;
  Doctor: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type GrowSection = 'today' | 'plan' | 'room' | 'journal' | 'photos';

export type RootStackParamList = {
  FirstPaywall: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Paywall: undefined;
  AiConsent: undefined;
  Chat: { growId: string };
  NewDiagnosis: { growId?: string; potId?: string | null };
  Diagnosis: { diagnosisId: string };
  RecipeImport: undefined;
  About: undefined;
  Calculator: { calculatorId: CalculatorId };
  StrainCatalog: undefined;
  CatalogStrain: { strain: CatalogStrain };
  LampCatalog: undefined;
  CatalogLamp: { lamp: CatalogLamp };
  Grow: { growId: string; section?: GrowSection };
  /** Without `growId` it creates a grow, starting from `preset`. */
  GrowEditor: { growId?: string; preset?: Partial<GrowFormInput> };
  PotDetail: { growId: string; potId: string };
  /** Without `potId` it adds a pot. */
  PotEditor: { growId: string; potId?: string };
  Transplant: { growId: string; potId: string };
  LampEditor: { growId: string; lampId: string };
  RoomEditor: { growId: string };
  Recipes: undefined;
  Recipe: { recipeId: string };
  /** Without `recipeId` it creates a recipe, starting from `draft`. */
  RecipeEditor: { recipeId?: string; draft?: RecipeDraft };
  Inventory: undefined;
  /** Without `itemId` it creates an item. */
  InventoryItemEditor: { itemId?: string };
  /** With `taskId` it edits that task; `potId` and `date` preset a new one. */
  CustomTaskEditor: {
    growId: string;
    taskId?: string;
    potId?: string;
    date?: LocalDate;
  };
  /** `requestedField` is the weight that a harvest or jar task asks for. */
  WeightEditor: { growId: string; requestedField?: WeightField };
  CostEditor: { growId: string };
  GrowReport: { growId: string };
  GrowComparison: { growIds: string[] };
  PlanDay: { growId: string; date: LocalDate };
  /** With `batchId` it edits that entry; `type` and `potId` preset a new one. */
  EntryEditor: {
    growId: string;
    batchId?: string;
    type?: EntryType | undefined;
    potId?: string | undefined;
  };
  Gallery: { growId: string; potId?: string };
  /** Pages through the photos of the grow, or of `potId`. */
  PhotoViewer: { growId: string; potId: string | undefined; photoId: string };
  PhotoCompare: { growId: string; photoIds: string[] };
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> =
  StackScreenProps<AuthStackParamList, Name>;
export type RootScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
