import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  overline?: string;
}

/** The large header of a tab. `children` are its actions. */
export function TabHeader({ title, overline, children }: TabHeaderProps) {
  return (
    <Row align="flex-end" style={styles.header}>
      <Column fill>
        {overline ? (
          <AppText variant="overline" color="muted">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
