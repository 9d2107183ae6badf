import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/ui';
import { extractSignInCode } from '@/domain/auth/signIn';
import { FONTS } from '@/theme/typography';

interface CodeInputProps {
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One native field, so that paste and the system's code autofill work. */
export function CodeInput({ value, error, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  return (
    <TextField
      autoFocus
      label={t('auth.code.label')}
      placeholder="••••••"
      value={value}
      error={error}
      onChangeText={text => onChange(extractSignInCode(text))}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONTS.bold,
    fontSize: 28,
    letterSpacing: 12,
    textAlign: 'center',
  },
});
