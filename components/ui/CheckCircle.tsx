import { StyleSheet, View } from 'react-native';
import { iconButtonStyles } from './AppIconButton';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckCircleProps {
  label: string;
  isChecked: boolean;
  /** Without it the circle only shows the state. */
  onPress?: (() => void) | undefined;
}

export function CheckCircle({ label, isChecked, onPress }: CheckCircleProps) {
  const props = {
    role: 'checkbox',
    'aria-label': label,
    'aria-checked': isChecked,
    style: styles.circle,
  } as const;
  const icon = (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isChecked ? 'green' : 'muted'}
    />
  );
  if (!onPress)
    return (
      <View {...props} accessible aria-disabled>
        {icon}
      </View>
    );
  return (
    <Touchable {...props} onPress={onPress}>
      {icon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the glyph, not the touch target, with the card's content.
  circle: { ...iconButtonStyles.button, marginHorizontal: -10 },
});
