import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { ColorRole } from '@/theme/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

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
  const { background, foreground } = VARIANTS[variant];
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
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator size={18} color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={19} color={foreground} />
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
  label: { fontFamily: FONTS.bold },
});
