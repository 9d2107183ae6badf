import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppTheme, useStyles } from '@/contexts/AppThemeContext';
import { SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import { buildFieldStyles, FieldFrame, type FieldProps } from './FieldFrame';
import { ControlsDisabledContext } from './Touchable';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    hint,
    warning,
    error,
    fill,
    isLabelHidden,
    leading,
    trailing,
    ...inputProps
  } = props;
  const { colors, isDark } = useAppTheme();
  const fieldStyles = useStyles(buildFieldStyles);
  const isDisabled = use(ControlsDisabledContext);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame {...props}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          !!warning && fieldStyles.warning,
          !!error && fieldStyles.error,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          readOnly={isDisabled}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            inputProps.style,
          ]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
