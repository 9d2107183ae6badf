import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CodeInput } from '@/components/auth/CodeInput';
import { OnboardingHero } from '@/components/auth/OnboardingHero';
import {
  AppButton,
  AppText,
  Card,
  FormBody,
  Notice,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { SIGN_IN_CODE_LENGTH } from '@/domain/auth/signIn';
import { useCountdown } from '@/hooks/auth/useCountdown';
import {
  useRequestSignInCode,
  useVerifySignInCode,
} from '@/hooks/auth/useSignIn';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/errors';
import { SPACING } from '@/theme/metrics';
import type { AuthScreenProps } from '@/types/navigation';

export function SignInCodeScreen({ route }: AuthScreenProps<'SignInCode'>) {
  const { email, resendAfterSeconds } = route.params;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showSnackbar = useSnackbar();
  const verifyCode = useVerifySignInCode(email);
  const requestCode = useRequestSignInCode();
  const { remainingSeconds, restartCountdown } =
    useCountdown(resendAfterSeconds);
  const [code, setCode] = useState('');
  const isCodeInvalid = hasErrorCode(verifyCode.error, 'invalid_sign_in_code');
  const verifyFailure = isCodeInvalid ? null : verifyCode.error;
  const failure = verifyFailure ?? requestCode.error;

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode.mutate(nextCode);
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: response => {
        changeCode('');
        restartCountdown(response.resendAfterSeconds);
        showSnackbar({ text: t('auth.code.resent') });
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('auth.code.header')} />
      <FormBody
        footer={
          <AppButton
            label={t(verifyFailure ? 'common.retry' : 'auth.code.submit')}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH || isCodeInvalid}
            isLoading={verifyCode.isPending}
            onPress={() => verifyCode.mutate(code)}
          />
        }
      >
        <OnboardingHero
          stage="vegetative"
          title={t('auth.code.title')}
          message={t('auth.code.message', { email })}
        />
        <Card>
          <CodeInput
            value={code}
            onChange={changeCode}
            error={
              isCodeInvalid ? getErrorMessage(verifyCode.error) : undefined
            }
          />
        </Card>
        {failure && <Notice tone="red" message={getErrorMessage(failure)} />}
        {remainingSeconds > 0 ? (
          <AppText color="muted" align="center" style={styles.countdown}>
            {t('auth.code.resendIn', { seconds: remainingSeconds })}
          </AppText>
        ) : (
          <AppButton
            variant="text"
            label={t('auth.code.resend')}
            isLoading={requestCode.isPending}
            onPress={resendCode}
          />
        )}
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md, fontVariant: ['tabular-nums'] },
});
