import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  IconChip,
  ListCard,
  ListRow,
  type IconName,
} from '@/components/ui';
import type { CalculatorId } from '@/domain/calculators/registry';
import { useCalculatorTitle } from '@/hooks/calculators/useCalculatorTitle';

const GROUPS = [
  {
    name: 'light',
    tone: 'amber',
    calculatorIds: ['ppfd', 'dli', 'ppfdForDli', 'dimmer'],
  },
  { name: 'climate', tone: 'green', calculatorIds: ['vpd', 'dewPoint', 'co2'] },
  {
    name: 'water',
    tone: 'blue',
    calculatorIds: ['watering', 'reverseOsmosis', 'reservoir'],
  },
  {
    name: 'harvest',
    tone: 'violet',
    calculatorIds: ['harvest', 'flipHeight', 'electricity', 'costPerGram'],
  },
] as const;

const ICONS: Record<CalculatorId, IconName> = {
  ppfd: 'sunny-outline',
  dli: 'time-outline',
  ppfdForDli: 'locate-outline',
  dimmer: 'options-outline',
  vpd: 'cloud-outline',
  dewPoint: 'thermometer-outline',
  co2: 'speedometer-outline',
  watering: 'water-outline',
  reverseOsmosis: 'funnel-outline',
  reservoir: 'beaker-outline',
  harvest: 'scale-outline',
  flipHeight: 'swap-vertical-outline',
  electricity: 'flash-outline',
  costPerGram: 'wallet-outline',
};

export function CalculatorList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTitle = useCalculatorTitle();
  return GROUPS.map(({ name, tone, calculatorIds }) => (
    <Column key={name} gap="sm">
      <AppText variant="overline" color="muted" role="heading">
        {t(`calculators.groups.${name}`)}
      </AppText>
      <ListCard>
        {calculatorIds.map(calculatorId => (
          <ListRow
            key={calculatorId}
            title={getTitle(calculatorId)}
            subtitle={t(`calculators.items.${calculatorId}.summary`)}
            leading={<IconChip icon={ICONS[calculatorId]} tone={tone} />}
            onPress={() => navigation.navigate('Calculator', { calculatorId })}
          />
        ))}
      </ListCard>
    </Column>
  ));
}
