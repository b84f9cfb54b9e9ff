import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '@/api';
import {
  Banner,
  Button,
  Column,
  Illustration,
  Screen,
  Text,
  useErrorToast,
  useToast,
} from '@/components';
import { useServices } from '@/services';
import { useSession } from '@/session';

import { CodeInput } from './CodeInput';
import { CODE_LENGTH } from './signInCode';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export function VerifyCodeScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <VerifyCodeForm email={email} /> : <Redirect href="/sign-in" />;
}

function VerifyCodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { requestCode, verifyCode } = useSession();
  const { SignInAccessory } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: (completeCode: string) => verifyCode(email, completeCode),
    onError: (error) => {
      if (hasErrorCode(error, 'invalid_code')) setCode('');
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => {
      countdown.restart();
      verification.reset();
      setCode('');
      showToast({ message: t('code.resent') });
    },
    onError: showError,
  });

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  const isCodeRefused = hasErrorCode(verification.error, 'invalid_code');

  return (
    <Screen title={t('code.title')}>
      <Column align="center">
        <Illustration name="mail" size={96} />
      </Column>
      <Column gap="xs">
        <Text variant="title" role="heading" align="center">
          {t('code.heading')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('code.sentTo')}
          {'\n'}
          <Text weight="semibold">{email}</Text>
        </Text>
      </Column>
      <CodeInput value={code} isInvalid={isCodeRefused} onChange={changeCode} />
      {verification.isError ? (
        <Banner
          tone="danger"
          message={getErrorMessage(verification.error)}
          action={
            isCodeRefused
              ? undefined
              : { label: t('common:retry'), onPress: () => verification.mutate(code) }
          }
        />
      ) : (
        <Text variant="secondary" align="center" aria-live="polite">
          {t(verification.isPending ? 'code.verifying' : 'code.validity')}
        </Text>
      )}
      {countdown.remainingSeconds > 0 ? (
        <Text variant="secondary" align="center" tabular>
          {t('code.resendIn', { seconds: countdown.remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="tinted"
          label={t('code.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
      {SignInAccessory && <SignInAccessory email={email} />}
    </Screen>
  );
}
