import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string | undefined;
  subtitle?: string | undefined;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
}

/** The header of a pushed or modal screen. `children` are its actions. */
export function ScreenHeader({
  title,
  subtitle,
  isModal = false,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <AppIconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={navigation.goBack}
      />
      <Column fill style={styles.titles}>
        {title ? (
          <AppText variant="section" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { paddingRight: SPACING.sm },
  header: { paddingHorizontal: 6, paddingBottom: SPACING.xs },
});
