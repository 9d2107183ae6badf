import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/AppThemeContext';
import { useSnackbarClearance } from '@/contexts/SnackbarContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { AppButton } from './AppButton';
import type { IconName } from './Icon';
import type { LabelledAction } from './TextButton';

const FAB_HEIGHT = 54;

interface FabProps extends LabelledAction {
  icon?: IconName;
}

export function Fab({ label, onPress, icon = 'add' }: FabProps) {
  const styles = useStyles(buildStyles);
  const bottom = useBottomInset() + SPACING.lg;
  // The snackbar clears either a tab bar or this button by itself, but not both.
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  useSnackbarClearance(isAboveTabBar ? FAB_HEIGHT + SPACING.lg : 0);
  return (
    <View style={[styles.fab, { bottom }]}>
      <AppButton
        variant="accent"
        label={label}
        icon={icon}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    button: {
      minHeight: FAB_HEIGHT,
      paddingHorizontal: 20,
      borderRadius: RADIUS.card,
    },
    fab: {
      position: 'absolute',
      right: SPACING.lg,
      // A disabled button is translucent, and the list must not show through it.
      backgroundColor: colors.page,
      borderRadius: RADIUS.card,
      boxShadow: `0 6px 16px ${colors.floatingShadow}`,
    },
  });
