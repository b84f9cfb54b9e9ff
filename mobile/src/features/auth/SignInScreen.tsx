import { valibotResolver } from '@hookform/resolvers/valibot';
import { LinearGradient } from 'expo-linear-gradient';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyFieldErrors, getErrorMessage } from '@/api';
import {
  Banner,
  Button,
  Column,
  CourtPattern,
  FormEmailField,
  Logo,
  Row,
  Text,
} from '@/components';
import { colors, gradients, radii, spacing } from '@/constants/theme';
import { useServices } from '@/services';
import { useSession } from '@/session';

import { emailFormSchema } from './emailSchema';

/** Keeps the sign-in button, below the focused field, above the keyboard. */
const KEYBOARD_OFFSET = 120;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { requestCode, wasExpired } = useSession();
  const { SignInAccessory } = useServices();
  const form = useForm({
    resolver: valibotResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const submit = form.handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      router.push({ pathname: '/verify-code', params: { email } });
    } catch (error) {
      if (!applyFieldErrors(error, form.setError, ['email']))
        form.setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <KeyboardAwareScrollView
      style={styles.page}
      contentContainerStyle={styles.content}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      bounces={false}
    >
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={gradients.hero}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}
      >
        <CourtPattern width={540} rotation={-24} style={styles.pattern} />
        <Row gap="md">
          <Logo />
          <Text variant="title" color="textInverse">
            {t('common:appName')}
          </Text>
        </Row>
        <Text variant="display" role="heading" color="textInverse">
          {t('headline')}
        </Text>
        <Text color="textInverseMuted">{t('tagline')}</Text>
      </LinearGradient>

      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        {wasExpired && <Banner tone="info" message={t('expired')} />}
        <FormEmailField
          control={form.control}
          name="email"
          label={t('emailLabel')}
          filled
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        <Button label={t('signIn')} onPress={submit} loading={form.formState.isSubmitting} />
        <Column gap="xs">
          <Text variant="secondary" align="center">
            {t('codeHint')}
          </Text>
          <Button
            variant="text"
            size="small"
            label={t('help')}
            onPress={() => router.push('/help')}
          />
          <TermsNotice />
        </Column>
        {SignInAccessory && <SignInAccessory />}
      </View>
    </KeyboardAwareScrollView>
  );
}

function TermsNotice(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Text variant="caption" align="center">
      {t('termsNotice')}{' '}
      <Text
        variant="caption"
        role="link"
        style={styles.link}
        onPress={() => router.push('/legal/terms')}
      >
        {t('terms')}
      </Text>{' '}
      {t('termsJoiner')}{' '}
      <Text
        variant="caption"
        role="link"
        style={styles.link}
        onPress={() => router.push('/legal/privacy-policy')}
      >
        {t('privacyPolicy')}
      </Text>
      .
    </Text>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: radii.sheet + spacing.xl,
    backgroundColor: colors.primaryDark,
    overflow: 'hidden',
  },
  pattern: { top: 50, left: 20 },
  panel: {
    marginTop: -radii.sheet,
    gap: spacing.md,
    paddingTop: 20,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  link: { textDecorationLine: 'underline' },
});
