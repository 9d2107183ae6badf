import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  ChipButton,
  IconChip,
  Row,
  type IconChipProps,
} from '@/components/ui';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { en } from '@/locales/en';
import { SPACING } from '@/theme/metrics';

export interface Credit extends Pick<IconChipProps, 'icon' | 'tone'> {
  name: keyof typeof en.settings.about.credits;
  /** A label is a proper name, which is not translated. */
  links?: { label: string; url: string }[];
}

export function CreditCard({ name, icon, tone, links }: Credit) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const title = t(`settings.about.credits.${name}.title`);
  return (
    <Card gap="sm">
      <Row gap="md">
        <IconChip icon={icon} tone={tone} />
        <AppText variant="bodyStrong">{title}</AppText>
      </Row>
      <AppText variant="caption" color="muted">
        {t(`settings.about.credits.${name}.text`)}
      </AppText>
      {links && (
        <Row wrap style={styles.links}>
          {links.map(({ label, url }) => (
            <ChipButton
              key={url}
              label={title}
              value={label}
              icon="open-outline"
              onPress={() => openUrl(url)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ links: { columnGap: SPACING.sm } });
