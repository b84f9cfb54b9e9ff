import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createId, getErrorMessage } from '@/api';
import type { Block } from '@/api/types';
import { useToast } from '@/components';
import { useServices } from '@/services';
import type { Interval } from '@/utils/interval';
import { toIsoString } from '@/utils/time';

import { useBlockWrites } from './useBlockWrites';

interface BlockActions {
  blockSlot: (courtId: string, slot: Interval) => Promise<boolean>;
  removeBlock: (block: Block) => Promise<boolean>;
}

/**
 * One-step blocking and unblocking, each with a haptic and an undo toast. The functions keep their
 * identity, and resolve to false after showing an error.
 */
export function useBlockActions(): BlockActions {
  const { t } = useTranslation(['blocks', 'common']);
  const { haptics } = useServices();
  const showToast = useToast();
  const { createBlock, deleteBlock } = useBlockWrites();

  return useMemo(() => {
    async function runWrite(write: () => Promise<unknown>): Promise<boolean> {
      try {
        await write();
        return true;
      } catch (error) {
        showToast({ message: getErrorMessage(error), tone: 'error' });
        return false;
      }
    }

    async function runUndoableWrite(
      message: string,
      write: () => Promise<unknown>,
      undo: (() => Promise<unknown>) | undefined,
    ): Promise<boolean> {
      haptics.playImpact();
      const isWritten = await runWrite(write);
      if (isWritten) {
        showToast({
          message,
          action: undo && { label: t('common:undo'), onPress: () => void runWrite(undo) },
        });
      }
      return isWritten;
    }

    return {
      blockSlot: (courtId, slot) => {
        const id = createId();
        const period = { startsAt: toIsoString(slot.start), endsAt: toIsoString(slot.end) };
        return runUndoableWrite(
          t('blockedToast'),
          () => createBlock({ id, courtId, ...period }),
          () => deleteBlock(id),
        );
      },
      removeBlock: ({ id, courtId, startsAt, endsAt, reason, closureId }) =>
        runUndoableWrite(
          t('unblockedToast'),
          () => deleteBlock(id),
          // The server never restores a deleted id, so the undo creates an equal block. That block
          // would not belong to the closure, and would stay when the closure is lifted.
          closureId
            ? undefined
            : () => createBlock({ id: createId(), courtId, startsAt, endsAt, reason }),
        ),
    };
  }, [createBlock, deleteBlock, haptics, showToast, t]);
}
