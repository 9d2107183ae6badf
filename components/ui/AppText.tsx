import type { ReactNode } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { ColorRole } from '@/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
