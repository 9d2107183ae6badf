import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';

/** The `ItemSeparatorComponent` of a list of cards. */
export function ListGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: SPACING.md } });
