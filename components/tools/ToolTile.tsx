import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  IconChip,
  Row,
  type IconChipProps,
} from '@/components/ui';

interface ToolTileProps
  extends PropsWithChildren, Pick<IconChipProps, 'icon' | 'tone'> {
  title: string;
  summary: string;
  onPress: () => void;
}

/** `children` go beside the icon, such as a `StatusChip`. */
export function ToolTile({
  icon,
  tone,
  title,
  summary,
  onPress,
  children,
}: ToolTileProps) {
  return (
    <Card gap="sm" onPress={onPress} style={styles.tile}>
      <Row gap="sm" justify="space-between">
        <IconChip icon={icon} tone={tone} />
        {children}
      </Row>
      <Column>
        <AppText variant="section">{title}</AppText>
        <AppText variant="caption" color="muted">
          {summary}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
