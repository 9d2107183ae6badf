import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, TextButton } from '@/components/ui';
import { environment } from '@/config/environment';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { SPACING } from '@/theme/metrics';

export function LegalLinks() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { termsUrl, privacyUrl } = environment;
  return (
    <Row wrap justify="center" style={linkStyles.row}>
      {termsUrl ? (
        <TextButton
          label={t('billing.legal.terms')}
          onPress={() => openUrl(termsUrl)}
        />
      ) : null}
      {privacyUrl ? (
        <TextButton
          label={t('billing.legal.privacy')}
          onPress={() => openUrl(privacyUrl)}
        />
      ) : null}
    </Row>
  );
}

export const linkStyles = StyleSheet.create({ row: { columnGap: SPACING.xl } });
