import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createId, getErrorMessage, hasErrorCode } from '@/api';
import type { Block } from '@/api/types';
import {
  Banner,
  Button,
  ChipGroup,
  FormTextField,
  OptionField,
  Screen,
  useDiscardGuard,
  useGoBack,
  useToast,
} from '@/components';
import { isCourtActive } from '@/features/calendar/activeCourts';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useFacilityConfig } from '@/sync';
import type { Interval } from '@/utils/interval';
import { toIsoString } from '@/utils/time';

import {
  type BlockFormValues,
  createBlockSchema,
  MAX_REASON_LENGTH,
  toBlockInterval,
  toBlockPeriod,
} from './blockForm';
import { BlockPeriodFields } from './BlockPeriodFields';
import { useBlockActions } from './useBlockActions';
import { useBlockWrites } from './useBlockWrites';

interface BlockEditorProps {
  courtId: string;
  interval: Interval;
  /** The stored block that the form edits. */
  block?: Block;
}

export function BlockEditor({ courtId, interval, block }: BlockEditorProps): ReactElement {
  const { t } = useTranslation('blocks');
  const { facility, courts } = useFacilityConfig();
  const { timezone } = facility;
  const showToast = useToast();
  const goBack = useGoBack();
  const { createBlock, updateBlock } = useBlockWrites();
  const { removeBlock } = useBlockActions();
  const [blockId] = useState(() => block?.id ?? createId());
  const { control, formState, handleSubmit, setError, setValue } = useForm<BlockFormValues>({
    resolver: valibotResolver(createBlockSchema(timezone)),
    defaultValues: {
      courtId,
      period: toBlockPeriod(interval, timezone),
      reason: block?.reason ?? '',
    },
  });
  const values = useWatch({ control }) as BlockFormValues;
  const allowExit = useDiscardGuard(formState.isDirty);
  const [isRemoving, setIsRemoving] = useState(false);
  const asUserChange = { shouldDirty: true, shouldValidate: true };

  function closeEditor(): void {
    allowExit();
    goBack();
  }

  async function saveBlock({ period, ...fields }: BlockFormValues): Promise<void> {
    const { start, end } = toBlockInterval(period, timezone);
    const body = { id: blockId, ...fields, startsAt: toIsoString(start), endsAt: toIsoString(end) };
    try {
      await (block ? updateBlock(body) : createBlock(body));
      showToast({ message: t('savedToast') });
      closeEditor();
    } catch (error) {
      if (hasErrorCode(error, 'slot_conflict')) setError('period', { message: t('conflict') });
      else showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  async function removeAndClose(storedBlock: Block): Promise<void> {
    setIsRemoving(true);
    if (await removeBlock(storedBlock)) closeEditor();
    else setIsRemoving(false);
  }

  return (
    <Screen
      title={t(block ? 'editTitle' : 'newTitle')}
      navigation="close"
      banner={<ConnectionBanner />}
      footer={
        <Button
          label={t('save')}
          loading={formState.isSubmitting}
          onPress={handleSubmit(saveBlock)}
        />
      }
    >
      {block?.closureId && (
        <Banner
          tone="info"
          message={t('closure.message')}
          action={{
            label: t('closure.action'),
            onPress: () => router.push(`/closures/${block.closureId}`),
          }}
        />
      )}
      <OptionField
        label={t('court')}
        options={courts
          .filter((court) => isCourtActive(court) || court.id === courtId)
          .map((court) => ({ value: court.id, label: court.name }))}
        value={values.courtId}
        onChange={(value) => setValue('courtId', value, asUserChange)}
      />
      <BlockPeriodFields
        period={values.period}
        error={formState.errors.period?.message ?? formState.errors.period?.root?.message}
        onChange={(period) => setValue('period', period, asUserChange)}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('reason')}
        placeholder={t('reasonPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
      />
      <ChipGroup
        aria-label={t('quickReasonsLabel')}
        options={t('quickReasons', { returnObjects: true }).map((reason) => ({
          value: reason,
          label: reason,
        }))}
        value={values.reason}
        onChange={(reason) => setValue('reason', reason, asUserChange)}
      />
      {block && (
        <Button
          variant="danger"
          icon="lock-open-outline"
          label={t('unblockAction')}
          loading={isRemoving}
          onPress={() => void removeAndClose(block)}
        />
      )}
    </Screen>
  );
}
