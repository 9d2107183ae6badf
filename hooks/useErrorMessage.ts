import { useTranslation } from 'react-i18next';
import { AppError } from '@/services/errors';

type FallbackKey = 'errors.unknown' | 'errors.saveFailed' | 'errors.loadFailed';

/** Returns a function that translates `error` to a message for the user. */
export function useErrorMessage(): (
  error: unknown,
  fallbackKey?: FallbackKey
) => string {
  const { t } = useTranslation();
  return (error, fallbackKey = 'errors.unknown') =>
    error instanceof AppError
      ? t(`errors.codes.${error.code}`, { defaultValue: t('errors.unknown') })
      : t(fallbackKey);
}
