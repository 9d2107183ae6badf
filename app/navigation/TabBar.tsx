import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, Touchable, type IconName } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import type { TabParamList } from '@/types/navigation';

const TAB_ICONS = {
  Grows: 'leaf',
  Today: 'today',
  Doctor: 'medkit',
  Tools: 'apps',
  Settings: 'settings',
} as const satisfies Record<keyof TabParamList, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const tabNames = state.routeNames as (keyof TabParamList)[];

  function openTab(name: keyof TabParamList, index: number): void {
    navigation.navigate(name);
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key ?? name,
      canPreventDefault: true,
    });
  }

  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabNames.map((name, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'muted';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => openTab(name, index)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon
                name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={22}
                color={color}
              />
            </View>
            <AppText
              variant="small"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
    pill: {
      width: 52,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.card,
    },
    activePill: { backgroundColor: colors.primaryTint },
  });
