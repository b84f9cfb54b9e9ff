import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';

/** The illustration takes at most this share of the window height, so small phones keep the action in view. */
const MAX_ILLUSTRATION_HEIGHT_RATIO = 0.25;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'variant' | 'loading'>;
  /** Smaller, for a section of a screen. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  compact,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const illustrationSize = compact ? 112 : Math.min(210, height * MAX_ILLUSTRATION_HEIGHT_RATIO);

  return (
    <View style={[styles.container, !compact && styles.fullHeight]}>
      <Illustration name={illustration} size={illustrationSize} />
      <Text
        variant={compact ? 'heading' : 'title'}
        role="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  offline?: boolean;
  compact?: boolean;
  onRetry: () => unknown;
}

export function ErrorState({
  title,
  message,
  offline,
  compact,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const textKey = offline ? 'offline' : 'loadError';
  return (
    <EmptyState
      illustration={offline ? 'offline' : 'error'}
      title={title ?? t(`${textKey}.title`)}
      message={message ?? t(`${textKey}.message`)}
      compact={compact}
      action={{ label: t('retry'), icon: 'refresh', variant: 'tinted', onPress: onRetry }}
    />
  );
}

/** What an error boundary shows. It uses no provider, because the failure may be in one. */
export function RouteErrorView({ retry }: { retry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.pageContent}>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={retry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  fullHeight: { flexGrow: 1, paddingBottom: spacing.xxl },
  message: { alignSelf: 'stretch' },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
  action: { alignSelf: 'stretch', marginTop: spacing.lg },
  page: { backgroundColor: colors.page },
  pageContent: { flexGrow: 1, padding: spacing.lg },
});
