import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSnackbar } from '@/contexts/SnackbarContext';

/** Returns a function that opens `url` outside the app, and reports a failure in the snackbar. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return url => {
    Linking.openURL(url).catch(() =>
      showSnackbar({ text: t('errors.unknown') })
    );
  };
}
