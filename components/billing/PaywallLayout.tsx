import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glow } from '@/components/illustrations/Glow';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { AppIconButton, AppText, Column, Row } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { ThemeColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';

/** Each stage with its size relative to the tallest. */
const STAGE_SCALES = [
  ['germination', 0.4],
  ['seedling', 0.5],
  ['vegetative', 0.8],
  ['flowering', 1],
  ['curing', 0.6],
] as const;
/** Below this window height the illustration shrinks, so that both plans show without scrolling. */
const COMPACT_HEIGHT = 720;

interface PaywallLayoutProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Absent on the first paywall, which has no screen behind it. */
  onClose: (() => void) | undefined;
  headerAction: ReactNode;
  footer: ReactNode;
}

export function PaywallLayout({
  title,
  message,
  onClose,
  headerAction,
  footer,
  children,
}: PaywallLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { top } = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const plantSize = useWindowDimensions().height < COMPACT_HEIGHT ? 76 : 104;
  return (
    <View style={[styles.screen, { paddingTop: Math.max(top, SPACING.sm) }]}>
      <StatusBar style="light" />
      <Row justify="space-between" gap="lg" style={styles.header}>
        {onClose ? (
          <View style={styles.close}>
            <AppIconButton
              icon="close"
              color="onHero"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        ) : (
          <AppText variant="overline" color="accent">
            {t('common.appName')}
          </AppText>
        )}
        {headerAction}
      </Row>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Column gap="xs" style={styles.headline}>
          <AppText
            variant={isNarrow ? 'value' : 'title'}
            color="onHero"
            align="center"
            role="heading"
          >
            {title}
          </AppText>
          <AppText color="onHeroMuted" align="center">
            {message}
          </AppText>
        </Column>
        <Row align="flex-end" justify="center">
          {STAGE_SCALES.map(([stage, scale]) => (
            <Column key={stage} align="center" justify="center">
              {scale === 1 && <Glow size={plantSize * 2} style={styles.glow} />}
              <StageIllustration stage={stage} size={plantSize * scale} />
            </Column>
          ))}
        </Row>
        <Column gap="md" style={styles.body}>
          {children}
        </Column>
      </ScrollView>
      {footer}
    </View>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.hero },
    header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
    close: { marginLeft: -10 },
    content: { flexGrow: 1 },
    headline: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
    glow: { position: 'absolute' },
    body: {
      flexGrow: 1,
      padding: SPACING.lg,
      borderTopLeftRadius: RADIUS.hero,
      borderTopRightRadius: RADIUS.hero,
      backgroundColor: colors.page,
    },
  });
