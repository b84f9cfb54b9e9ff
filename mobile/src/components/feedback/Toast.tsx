import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { colors, durations, radii, shadows, spacing, TOUCH_TARGET } from '@/constants/theme';
import { createRequiredContext } from '@/utils/createRequiredContext';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (options: ToastOptions) => void;

const [ShowToastContext, useToast] = createRequiredContext<ShowToast>('ShowToastContext');
const [ClearanceContext, useSetClearance] =
  createRequiredContext<(height: number) => void>('ClearanceContext');

export { useToast };

/** Keeps toasts `height` above the bottom safe area while the calling screen is focused. */
export function useToastClearance(height: number): void {
  const setClearance = useSetClearance();
  useFocusEffect(useCallback(() => setClearance(height), [setClearance, height]));
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(ToastOptions & { id: number }) | null>(null);
  const [clearance, setClearance] = useState(0);
  const showToast = useCallback<ShowToast>(
    (options) => setToast((previous) => ({ ...options, id: (previous?.id ?? 0) + 1 })),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const needsAttention = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(
      () => setToast(null),
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ClearanceContext value={setClearance}>{children}</ClearanceContext>
      {toast && (
        <Toast key={toast.id} {...toast} clearance={clearance} onDismiss={() => setToast(null)} />
      )}
    </ShowToastContext>
  );
}

interface ToastProps extends ToastOptions {
  clearance: number;
  onDismiss: () => void;
}

function Toast({
  message,
  tone = 'success',
  action,
  clearance,
  onDismiss,
}: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isError = tone === 'error';
  useAnnouncement(message);

  const content = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + clearance + spacing.md }]}
    >
      <Animated.View
        entering={FadeInDown.duration(durations.transition)}
        role={isError ? 'alert' : 'status'}
        pointerEvents={action ? 'auto' : 'none'}
        style={styles.toast}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'dangerBright' : 'ball'}
        />
        <Text weight="medium" color="textInverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color="ball">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );

  // On iOS the overlay mounted last is on top, which keeps the toast above an open sheet.
  if (Platform.OS !== 'ios') return content;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: 14, fontSize: 14 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
