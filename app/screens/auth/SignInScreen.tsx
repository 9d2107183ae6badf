import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OnboardingHero } from '@/components/auth/OnboardingHero';
import {
  AppButton,
  Card,
  FormBody,
  Notice,
  Screen,
  TextField,
} from '@/components/ui';
import { signInFormSchema } from '@/domain/auth/signIn';
import { useRequestSignInCode } from '@/hooks/auth/useSignIn';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/errors';
import type { AuthScreenProps } from '@/types/navigation';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const isEmailInvalid =
    fieldState.invalid || hasErrorCode(requestCode.error, 'invalid_request');
  const hasRequestFailed = requestCode.isError && !isEmailInvalid;

  const submitEmail = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: ({ resendAfterSeconds }) =>
        navigation.navigate('SignInCode', { email, resendAfterSeconds }),
    })
  );

  return (
    <Screen>
      <FormBody
        footer={
          <AppButton
            label={t(hasRequestFailed ? 'common.retry' : 'auth.email.submit')}
            isLoading={requestCode.isPending}
            onPress={submitEmail}
          />
        }
      >
        <OnboardingHero
          stage="seedling"
          title={t('auth.email.title')}
          message={t('auth.email.message')}
        />
        <Card>
          <TextField
            label={t('auth.email.label')}
            placeholder={t('auth.email.placeholder')}
            value={field.value}
            onChangeText={text => {
              requestCode.reset();
              field.onChange(text);
            }}
            error={isEmailInvalid ? t('auth.email.invalid') : undefined}
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => submitEmail()}
          />
        </Card>
        {hasRequestFailed && (
          <Notice tone="red" message={getErrorMessage(requestCode.error)} />
        )}
        <Notice
          tone="primary"
          icon="lock-closed-outline"
          message={t('auth.email.privacy')}
        />
      </FormBody>
    </Screen>
  );
}
