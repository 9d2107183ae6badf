import { StyleSheet } from 'react-native';
import type { ColorRole } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './TextButton';
import { Touchable } from './Touchable';

interface AppIconButtonProps extends LabelledAction {
  icon: IconName;
  color?: ColorRole;
  isDisabled?: boolean;
}

export function AppIconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isDisabled,
}: AppIconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={iconButtonStyles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

export const iconButtonStyles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
