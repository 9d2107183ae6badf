import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentPadding } from '@/hooks/useContentPadding';
import { SPACING } from '@/theme/metrics';

/** For text fields use `FormBody`, and for a long list `AppList`. */
export function ScrollBody({ children }: PropsWithChildren) {
  const padding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
