import { use } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { ColorRole } from '@/theme/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ControlsDisabledContext, Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'primaryTint', foreground: 'primary' },
  destructive: { background: 'redTint', foreground: 'red' },
  text: { background: null, foreground: 'primary' },
  textOnHero: { background: null, foreground: 'onHero' },
} satisfies Record<
  string,
  { background: ColorRole | null; foreground: ColorRole }
>;

const DISABLED_COLORS = {
  background: 'neutralTint',
  foreground: 'muted',
} as const;

/** Above this, two buttons fit on a line only without their icons. */
const MAX_ICON_FONT_SCALE = 1.15;

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName | undefined;
  isLoading?: boolean | undefined;
  isDisabled?: boolean | undefined;
  /** Shares the width of a `Row` with its siblings. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  fill,
  style,
}: AppButtonProps) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const hasIconSpace = !fill || fontScale <= MAX_ICON_FONT_SCALE;
  const isUnavailable = use(ControlsDisabledContext) || isDisabled;
  // A translucent label on a translucent fill cannot be read.
  const isNeutral = isUnavailable && VARIANTS[variant].background !== null;
  const { background, foreground } = isNeutral
    ? DISABLED_COLORS
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        fill && styles.fill,
        isNeutral && styles.neutral,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator size={18} color={colors[foreground]} aria-hidden />
      ) : (
        icon &&
        hasIconSpace && <Icon name={icon} size={19} color={foreground} />
      )}
      <AppText color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  neutral: { opacity: 0.75 },
  label: { fontFamily: FONTS.bold },
});
