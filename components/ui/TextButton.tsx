import { StyleSheet } from 'react-native';
import type { ColorRole } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabelledAction {
  color?: ColorRole;
}

/** A compact action whose text lines up with the content around it. */
export function TextButton({
  label,
  onPress,
  color = 'primary',
}: TextButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { fontSize: 14 },
});
