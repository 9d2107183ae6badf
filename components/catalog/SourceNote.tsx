import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Column, TextButton } from '@/components/ui';

interface SourceNoteProps {
  text: string;
}

/** Says where a catalog item's figures come from, and links to the credits. */
export function SourceNote({ text }: SourceNoteProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column align="flex-start">
      <AppText variant="caption" color="muted">
        {text}
      </AppText>
      <TextButton
        label={t('settings.about.sources')}
        onPress={() => navigation.navigate('About')}
      />
    </Column>
  );
}
