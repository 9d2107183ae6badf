import { createContext, use, type ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

/** Disables every control below it. */
export const ControlsDisabledContext = createContext(false);

interface TouchableProps extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  isDisabled?: boolean | undefined;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: press feedback, a role and the disabled state. */
export function Touchable({
  children,
  onPress,
  isDisabled = false,
  role = 'button',
  style,
  ...accessibilityProps
}: TouchableProps) {
  const disabled = use(ControlsDisabledContext) || isDisabled;
  return (
    <TouchableRipple
      {...accessibilityProps}
      borderless
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={[disabled && styles.disabled, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
