import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmDialog';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
}

/**
 * Asks before the screen is left (button, swipe or Android back) while `hasUnsavedChanges`.
 * Returns a function to call before leaving on purpose, such as after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const decision = isExitAllowed.current ? Promise.resolve(true) : confirmDiscard();
    void decision.then((canExit) => {
      if (canExit) navigation.dispatch(data.action);
    });
  });

  return useCallback(() => {
    isExitAllowed.current = true;
  }, []);
}
