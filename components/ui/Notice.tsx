import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { TextButton, type LabelledAction } from './TextButton';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  amber: 'warning-outline',
  red: 'alert-circle-outline',
  green: 'checkmark-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string | undefined;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction | undefined;
}

export function Notice({
  message,
  title,
  tone = 'amber',
  icon,
  action,
}: NoticeProps) {
  const { colors } = useAppTheme();
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <Row
      align="flex-start"
      role={tone === 'red' ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Tint`] },
        action && styles.withAction,
      ]}
    >
      <Icon
        name={icon ?? TONE_ICONS[tone] ?? 'information-circle-outline'}
        size={18}
        color={tone}
      />
      <Column fill>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={tone}>
          {message}
        </AppText>
        {action && (
          <Row>
            <TextButton {...action} color={tone} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: SPACING.md, borderRadius: RADIUS.control },
  withAction: { paddingBottom: 0 },
});
