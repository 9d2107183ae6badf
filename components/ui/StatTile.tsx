import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { ValueText } from './ValueText';

interface StatTileProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  unit?: string | undefined;
}

/** `children` go under the value. */
export function StatTile({
  icon,
  tone,
  label,
  value,
  unit,
  children,
}: StatTileProps) {
  return (
    <Card gap="xs" style={styles.tile}>
      <Row gap="xs">
        <Icon name={icon} size={14} color={tone} />
        <AppText variant="overline" color="muted">
          {label}
        </AppText>
      </Row>
      <ValueText variant="section" value={value} unit={unit} />
      {children}
    </Card>
  );
}

interface TileGridProps extends PropsWithChildren {
  maxColumnCount?: number;
}

const MIN_COLUMN_WIDTH = 116;

/** Lays tiles out in rows, with fewer columns when the text is large. */
export function TileGrid({ children, maxColumnCount = 3 }: TileGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const tiles = Children.toArray(children);
  const fittingCount = Math.max(
    Math.floor(width / fontScale / MIN_COLUMN_WIDTH),
    1
  );
  const rowCount = Math.ceil(
    tiles.length / Math.min(fittingCount, maxColumnCount)
  );
  const columnCount = Math.ceil(tiles.length / rowCount);
  return (
    <Column gap="sm">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap="sm" align="stretch">
          {tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: 10,
  },
});
