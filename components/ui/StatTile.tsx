import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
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

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: 10,
  },
});
