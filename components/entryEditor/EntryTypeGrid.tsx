import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ENTRY_APPEARANCE } from '@/components/journal/entryAppearance';
import { AppText, Icon, Row, Touchable } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import { ENTRY_TYPES, type EntryType } from '@/domain/journal/entry';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

interface EntryTypeGridProps {
  value: EntryType;
  onChange: (type: EntryType) => void;
}

export function EntryTypeGrid({ value, onChange }: EntryTypeGridProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <Row wrap align="stretch" role="radiogroup" style={styles.grid}>
      {ENTRY_TYPES.map(type => {
        const isSelected = type === value;
        const color = isSelected ? 'onPrimary' : 'muted';
        const label = t(`journal.types.${type}`);
        return (
          <View key={type} style={styles.cell}>
            <Touchable
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <Icon name={ENTRY_APPEARANCE[type].icon} color={color} />
              <AppText variant="label" color={color}>
                {label}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    grid: { margin: -SPACING.xs },
    cell: { minWidth: '25%', padding: SPACING.xs },
    tile: {
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: SPACING.xs,
      paddingVertical: 9,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
