import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '@/components/billing/LegalLinks';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import {
  AppText,
  Column,
  HeroCard,
  ListRow,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components/ui';

const CREDIT_KEYS = [
  'feeding',
  'strains',
  'lamps',
  'treatments',
  'weather',
] as const;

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
        <SettingsGroup title={t('settings.about.sources')}>
          {CREDIT_KEYS.map(key => (
            <ListRow
              key={key}
              title={t(`settings.about.credits.${key}.title`)}
              subtitle={t(`settings.about.credits.${key}.text`)}
            />
          ))}
        </SettingsGroup>
      </ScrollBody>
    </Screen>
  );
}
