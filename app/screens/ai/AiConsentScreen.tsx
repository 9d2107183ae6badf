import { useTranslation } from 'react-i18next';
import { GrowContextCard } from '@/components/ai/GrowContextCard';
import {
  AppButton,
  AppText,
  FooterBar,
  HeroCard,
  Icon,
  IconChip,
  ListCard,
  ListRow,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionHeader,
  SwitchRow,
} from '@/components/ui';
import { useAppScope } from '@/contexts/ScopeContext';
import {
  useAiConsentLabel,
  useHasAiConsent,
  useWithdrawAiConsent,
} from '@/hooks/ai/useAiConsent';
import { useGrowContextPreview } from '@/hooks/ai/useGrowContextPreview';
import { grantAiConsent } from '@/services/ai/aiConsent.service';
import type { RootScreenProps } from '@/types/navigation';

const SENT_DATA = [
  { feature: 'doctor', icon: 'medkit-outline', tone: 'green' },
  { feature: 'chat', icon: 'chatbubble-ellipses-outline', tone: 'blue' },
  { feature: 'import', icon: 'document-text-outline', tone: 'violet' },
] as const;

export function AiConsentScreen({ navigation }: RootScreenProps<'AiConsent'>) {
  const { t } = useTranslation();
  const scope = useAppScope();
  const hasConsent = useHasAiConsent();
  const withdrawal = useWithdrawAiConsent();
  const { data: preview } = useGrowContextPreview();

  function grantConsentAndClose(): void {
    grantAiConsent(scope);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t('ai.consent.title')} />
      <ScrollBody>
        <HeroCard>
          <Row gap="sm">
            <Icon name="sparkles" size={22} color="accent" />
            <AppText variant="value" color="onHero">
              {t('ai.consent.headline')}
            </AppText>
          </Row>
          <AppText color="onHeroMuted">{t('ai.consent.introduction')}</AppText>
        </HeroCard>
        <ListCard>
          <SwitchRow
            title={t('ai.consent.toggle')}
            subtitle={useAiConsentLabel()}
            value={hasConsent}
            onChange={isOn =>
              isOn ? grantAiConsent(scope) : withdrawal.mutate()
            }
          />
        </ListCard>
        <SectionHeader title={t('ai.consent.sentTitle')} />
        <ListCard>
          {SENT_DATA.map(({ feature, icon, tone }) => (
            <ListRow
              key={feature}
              leading={<IconChip icon={icon} tone={tone} />}
              title={t(`ai.${feature}.title`)}
              subtitle={t(`ai.consent.sent.${feature}`)}
            />
          ))}
        </ListCard>
        <Notice
          tone="green"
          icon="lock-closed-outline"
          title={t('ai.consent.privateTitle')}
          message={t('ai.consent.privateMessage')}
        />
        <SectionHeader title={t('ai.consent.summaryTitle')} />
        <AppText variant="caption" color="muted">
          {preview
            ? t('ai.consent.summaryOf', { name: preview.growName })
            : t('ai.consent.summaryWithoutGrow')}
        </AppText>
        {preview && <GrowContextCard context={preview.context} />}
        <AppText variant="caption" color="muted">
          {t('ai.consent.terms')}
        </AppText>
      </ScrollBody>
      {!hasConsent && (
        <FooterBar>
          <Row gap="sm">
            <AppButton
              variant="tonal"
              label={t('ai.consent.decline')}
              onPress={navigation.goBack}
            />
            <AppButton
              fill
              label={t('ai.consent.accept')}
              onPress={grantConsentAndClose}
            />
          </Row>
        </FooterBar>
      )}
    </Screen>
  );
}
