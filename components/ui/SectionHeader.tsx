import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Row } from './Layout';

interface SectionHeaderProps extends PropsWithChildren {
  title: string;
}

/** `children` go at the end of the line, such as a `TextButton`. */
export function SectionHeader({ title, children }: SectionHeaderProps) {
  return (
    <Row gap="lg" justify="space-between" style={styles.header}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
