import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors, durations, radii, spacing } from '@/constants/theme';
import { createRequiredContext } from '@/utils/createRequiredContext';

import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Column } from '../layout/Flex';
import { Overlay } from '../layout/Overlay';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Opens a dialog and resolves to whether the user confirmed. */
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const [ConfirmContext, useConfirm] = createRequiredContext<Confirm>('ConfirmContext');

export { useConfirm };

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        setRequest((previous) => {
          // A replaced request counts as cancelled, so its caller does not wait forever.
          previous?.resolve(false);
          return { ...options, resolve };
        });
      }),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request} onClose={closeDialog} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onClose,
}: ConfirmOptions & { onClose: (isConfirmed: boolean) => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Overlay aria-label={title} onRequestClose={() => onClose(false)}>
      <Animated.View entering={FadeIn.duration(durations.feedback)} style={styles.backdrop}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message ? <Text color="textNeutral">{message}</Text> : null}
            <Column gap="sm" style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                onPress={() => onClose(true)}
              />
              <Button
                label={cancelLabel ?? t('cancel')}
                variant="neutral"
                onPress={() => onClose(false)}
              />
            </Column>
          </ScrollView>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.overlay,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: 20, gap: spacing.sm },
  actions: { marginTop: spacing.md },
});
