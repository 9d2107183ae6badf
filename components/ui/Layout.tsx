import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from '@/theme/metrics';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: LayoutProps) {
  const layout = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, fill && styles.fill, style]} />;
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...layoutProps
}: RowProps) {
  return (
    <Column
      {...layoutProps}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
