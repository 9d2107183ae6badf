import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Column, Row } from '@/components/ui';
import { useAppTheme, useStyles } from '@/contexts/AppThemeContext';
import {
  listCellSpans,
  type RecipeTable,
  type RecipeTableRow,
} from '@/domain/recipes/recipeTable';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { STAGE_TONES } from '@/theme/stageTones';

const INLINE_COLUMN_WIDTH = 50;
const CELL_GAP = 2;

interface WeekTableProps {
  table: RecipeTable;
  /** Puts a row's label beside its cells instead of above them. */
  isLabelInline: boolean;
}

interface TableLineProps extends WeekTableProps {
  label: ReactNode;
  cells: ReactNode[];
}

function TableLine({ table, label, cells, isLabelInline }: TableLineProps) {
  const styles = useStyles(buildStyles);
  const { fontScale } = useWindowDimensions();
  const width = isLabelInline
    ? table.weeks.length * INLINE_COLUMN_WIDTH * fontScale
    : '100%';
  return (
    <View style={isLabelInline ? styles.inlineLine : styles.stackedLine}>
      {label}
      <Row align="stretch" style={[styles.cells, { width }]}>
        {cells}
      </Row>
    </View>
  );
}

export function WeekTableHeader({ table, isLabelInline }: WeekTableProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { getUnitSymbol } = useFormatter();
  return (
    <View style={styles.headerBackground}>
      <Column gap="xs" style={styles.header}>
        <Row gap="sm" justify="space-between">
          <AppText variant="section" role="heading">
            {t(`common.stages.${table.stage}`)}
          </AppText>
          <AppText variant="label" color="muted">
            {getUnitSymbol('doseRate')}
          </AppText>
        </Row>
        <TableLine
          table={table}
          isLabelInline={isLabelInline}
          label={<View />}
          cells={table.weeks.map(({ week }) => (
            <AppText
              key={week}
              aria-hidden
              variant="small"
              color="muted"
              align="center"
              style={styles.weekNumber}
            >
              {t('recipes.shortWeek', { week })}
            </AppText>
          ))}
        />
      </Column>
    </View>
  );
}

interface FigureLineProps extends WeekTableProps {
  row: RecipeTableRow;
}

function FigureLine({ table, row, isLabelInline }: FigureLineProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { formatValue, formatQuantity, getUnitSymbol } = useFormatter();
  const isDose = row.quantity === 'doseRate';
  const tone = isDose ? STAGE_TONES[table.stage] : 'primary';
  const name = isDose
    ? row.product
    : joinDetails(t(`common.${row.quantity}`), getUnitSymbol(row.quantity));

  const cells = listCellSpans(row).map(({ range, startIndex, cellCount }) => {
    const week = table.weeks[startIndex]?.week;
    const lastWeek = table.weeks[startIndex + cellCount - 1]?.week;
    if (!range) return <View key={week} style={styles.cell} />;
    return (
      <View
        key={week}
        style={[
          styles.cell,
          {
            flexGrow: cellCount,
            flexBasis: (cellCount - 1) * CELL_GAP,
            backgroundColor: colors[`${tone}Tint`],
          },
        ]}
      >
        <AppText
          variant="small"
          color={tone}
          align="center"
          style={styles.figure}
          aria-label={t(
            cellCount > 1 ? 'recipes.spanLabel' : 'recipes.cellLabel',
            { lastWeek, name, week, value: formatQuantity(range, row.quantity) }
          )}
        >
          {formatValue(range, row.quantity)}
        </AppText>
      </View>
    );
  });
  return (
    <TableLine
      table={table}
      isLabelInline={isLabelInline}
      label={<AppText variant="label">{name}</AppText>}
      cells={cells}
    />
  );
}

export function WeekTableBody({ table, isLabelInline }: WeekTableProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <Column gap={isLabelInline ? 'xs' : 'sm'} style={styles.body}>
      {table.rows.map((row, index) => (
        <FigureLine
          key={index}
          table={table}
          row={row}
          isLabelInline={isLabelInline}
        />
      ))}
      {table.weeks
        .filter(week => week.isFlush || week.doses.length === 0)
        .map(({ week, isFlush }) => (
          <AppText key={week} variant="caption" color="muted">
            {t(isFlush ? 'recipes.flushWeek' : 'recipes.waterWeek', { week })}
          </AppText>
        ))}
    </Column>
  );
}

const buildStyles = (colors: ThemeColors) => {
  const card = {
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  };
  return StyleSheet.create({
    // Hides the rows that scroll behind the pinned header's rounded corners.
    headerBackground: { backgroundColor: colors.page },
    header: {
      ...card,
      paddingBottom: 6,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    body: {
      ...card,
      marginBottom: SPACING.md,
      borderTopWidth: 0,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    inlineLine: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.sm,
    },
    stackedLine: { gap: 3 },
    cells: { gap: CELL_GAP },
    weekNumber: { flex: 1 },
    cell: {
      flexGrow: 1,
      flexBasis: 0,
      minHeight: 30,
      justifyContent: 'center',
      paddingVertical: 2,
      borderRadius: 6,
      backgroundColor: colors.page,
    },
    figure: { fontSize: 12, letterSpacing: -0.4 },
  });
};
