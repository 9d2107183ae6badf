import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '@/components/billing/LegalLinks';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { CreditCard, type Credit } from '@/components/settings/CreditCard';
import {
  AppText,
  Column,
  HeroCard,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionHeader,
} from '@/components/ui';
import { ATTRIBUTION_URL } from '@/components/weather/ForecastCard';

const CC_BY_LINK = {
  label: 'CC BY 4.0',
  url: 'https://creativecommons.org/licenses/by/4.0/',
};

const CREDITS: Credit[] = [
  { name: 'feeding', icon: 'flask-outline', tone: 'violet' },
  {
    name: 'strains',
    icon: 'leaf-outline',
    tone: 'green',
    links: [
      {
        label: 'GitHub',
        url: 'https://github.com/Shannon-Goddard/ci-strains-pro',
      },
      CC_BY_LINK,
    ],
  },
  {
    name: 'lamps',
    icon: 'bulb-outline',
    tone: 'amber',
    links: [
      {
        label: 'GitHub',
        url: 'https://github.com/Shannon-Goddard/lighting-calculator',
      },
      CC_BY_LINK,
    ],
  },
  { name: 'treatments', icon: 'medkit-outline', tone: 'red' },
  {
    name: 'weather',
    icon: 'partly-sunny-outline',
    tone: 'blue',
    links: [{ label: 'Open-Meteo.com', url: ATTRIBUTION_URL }, CC_BY_LINK],
  },
];

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.about.title')} />
      <ScrollBody>
        <HeroCard hasGlow>
          <Row gap="md">
            <Column fill gap="xs">
              <AppText variant="title" color="onHero">
                {t('common.appName')}
              </AppText>
              <AppText variant="caption" color="onHeroMuted">
                {t('settings.about.version', {
                  version: Constants.expoConfig?.version,
                })}
              </AppText>
            </Column>
            <StageIllustration stage="flowering" size={96} />
          </Row>
        </HeroCard>
        <Notice
          tone="blue"
          icon="school-outline"
          title={t('settings.about.notice.title')}
          message={t('settings.about.notice.message')}
        />
        <LegalLinks />
        <SectionHeader title={t('settings.about.sources')} />
        {CREDITS.map(credit => (
          <CreditCard key={credit.name} {...credit} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
