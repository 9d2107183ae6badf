import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Row, Touchable } from '@/components/ui';
import { useAppTheme, useStyles } from '@/contexts/AppThemeContext';
import type { Grow } from '@/domain/grows/grow';
import { useFormatter } from '@/hooks/useFormatter';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getColumnColor } from './columnColor';
import { GrowPickerSheet } from './GrowPickerSheet';

interface ComparisonHeaderProps {
  grows: Grow[];
  onChange: (growIds: string[]) => void;
}

/** Names the grow of each column. A tap on one replaces it. */
export function ComparisonHeader({ grows, onChange }: ComparisonHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { formatDate } = useFormatter();
  const [replacedId, setReplacedId] = useState<string | null>(null);
  const growIds = grows.map(grow => grow.id);
  return (
    <Row gap="sm" align="stretch" style={styles.header}>
      {grows.map((grow, index) => (
        <Touchable
          key={grow.id}
          aria-label={t('harvest.comparison.replace', { name: grow.name })}
          onPress={() => setReplacedId(grow.id)}
          style={styles.grow}
        >
          <Column
            style={[
              styles.legend,
              { backgroundColor: colors[getColumnColor(index)] },
            ]}
          />
          <Column fill>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {grow.name}
            </AppText>
            <AppText variant="small" color="muted">
              {formatDate(grow.stagePlan.germination, 'month')}
            </AppText>
          </Column>
          <Icon name="chevron-down" size={16} color="muted" />
        </Touchable>
      ))}
      {replacedId && (
        <GrowPickerSheet
          excludedGrowIds={growIds}
          onSelect={selectedId =>
            onChange(growIds.map(id => (id === replacedId ? selectedId : id)))
          }
          onClose={() => setReplacedId(null)}
        />
      )}
    </Row>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
    grow: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    legend: { alignSelf: 'stretch', width: 6, borderRadius: RADIUS.pill },
  });
