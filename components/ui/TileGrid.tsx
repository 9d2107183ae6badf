import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { splitEvenly } from '@/domain/collections';
import { Column, Row } from './Layout';

interface TileGridProps extends PropsWithChildren {
  maxColumnCount?: number;
}

const MIN_COLUMN_WIDTH = 116;

/** Lays tiles out in rows, with fewer columns when the text is large. */
export function TileGrid({ children, maxColumnCount = 3 }: TileGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.max(
    Math.floor(width / fontScale / MIN_COLUMN_WIDTH),
    1
  );
  const rows = splitEvenly(
    Children.toArray(children),
    Math.min(fittingCount, maxColumnCount)
  );
  return (
    <Column gap="sm">
      {rows.map((tiles, rowIndex) => (
        <Row key={rowIndex} gap="sm" align="stretch">
          {tiles}
        </Row>
      ))}
    </Column>
  );
}
