import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { SPACING } from '@/theme/metrics';
import { AppIconButton } from './AppIconButton';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" color="muted" />}
      trailing={
        value !== '' && (
          <View style={styles.clear}>
            <AppIconButton
              icon="close-circle"
              color="muted"
              label={t('common.clearSearch')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -SPACING.sm } });
