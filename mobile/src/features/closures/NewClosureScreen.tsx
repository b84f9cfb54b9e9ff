import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createId, getErrorMessage } from '@/api';
import {
  Banner,
  Button,
  ChipGroup,
  EmptyState,
  Field,
  ListSkeleton,
  MultiChipGroup,
  Screen,
  useConfirm,
  useDiscardGuard,
  useErrorToast,
  useToast,
} from '@/components';
import { listActiveCourts } from '@/features/calendar/activeCourts';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useNow } from '@/services';
import { useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';
import { toIsoString } from '@/utils/time';

import { AffectedBookings } from './AffectedBookings';
import { listPeriodPresets, validatePeriod } from './closurePeriod';
import { useClosurePreview, useCreateClosure } from './closureQueries';
import { closureSchema, type ClosureValues } from './closureSchema';
import { ClosurePeriodFields } from './ClosurePeriodFields';
import { ReasonField } from './ReasonField';

export function NewClosureScreen(): ReactElement {
  const { t } = useTranslation('closures');
  const { facility, courts } = useFacilityConfig();
  const now = useNow();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const createClosure = useCreateClosure();
  const [id] = useState(createId);
  const activeCourts = listActiveCourts(courts);

  const form = useForm<ClosureValues>({
    resolver: valibotResolver(closureSchema),
    mode: 'onChange',
    defaultValues: {
      reason: t('form.reasons.rain'),
      courtIds: activeCourts.map((court) => court.id),
      period: listPeriodPresets(facility, now)[0]?.period,
      depositOutcome: 'refunded',
    },
  });
  const { control, formState, handleSubmit } = form;
  const allowExit = useDiscardGuard(formState.isDirty);
  const courtIds = useController({ control, name: 'courtIds' });
  const period = useController({ control, name: 'period' });
  const depositOutcome = useController({ control, name: 'depositOutcome' });

  const scope = {
    courtIds: courtIds.field.value,
    startsAt: toIsoString(period.field.value.start),
    endsAt: toIsoString(period.field.value.end),
  };
  const isScopeValid =
    scope.courtIds.length > 0 && validatePeriod(period.field.value) === undefined;
  const preview = useClosurePreview(scope, isScopeValid);
  const bookings = preview.data?.bookings;
  const count = bookings?.length ?? 0;
  const depositCents = bookings?.reduce((sum, booking) => sum + booking.paidCents, 0) ?? 0;

  async function saveClosure(values: ClosureValues): Promise<void> {
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('form.confirmTitle', { count }),
        message: t('form.confirmMessage'),
        confirmLabel: t('form.confirm'),
        cancelLabel: t('form.keep'),
        destructive: true,
      }));
    if (!isConfirmed) return;
    try {
      await createClosure.mutateAsync({
        ...scope,
        id,
        reason: values.reason,
        // The server refuses a payment that arrived after the preview, instead of guessing.
        depositOutcome: depositCents > 0 ? values.depositOutcome : undefined,
      });
      showToast({ message: t('form.done') });
      allowExit();
      router.replace(`/closures/${id}`);
    } catch (error) {
      showError(error);
    }
  }

  function renderPreview(): ReactElement {
    if (bookings) return <AffectedBookings bookings={bookings} />;
    if (!preview.error) return <ListSkeleton rowCount={3} />;
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(preview.error)}
        action={{ label: t('form.retry'), onPress: () => void preview.refetch() }}
      />
    );
  }

  if (activeCourts.length === 0) {
    return (
      <Screen title={t('add')} navigation="close">
        <EmptyState
          illustration="court"
          title={t('form.noCourtsTitle')}
          message={t('form.noCourtsMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('add')}
      navigation="close"
      banner={<ConnectionBanner />}
      footer={
        <Button
          label={t('form.submit', { count })}
          disabled={!bookings}
          loading={createClosure.isPending}
          onPress={() => void handleSubmit(saveClosure)()}
        />
      }
    >
      <ReasonField form={form} />
      <Field label={t('form.courts')} error={courtIds.fieldState.error?.message}>
        <MultiChipGroup
          aria-label={t('form.courts')}
          options={activeCourts.map((court) => ({ value: court.id, label: court.name }))}
          values={courtIds.field.value}
          onChange={courtIds.field.onChange}
        />
      </Field>
      <ClosurePeriodFields
        value={period.field.value}
        onChange={period.field.onChange}
        error={period.fieldState.error?.message}
      />
      {depositCents > 0 && (
        <Field label={t('form.deposits', { amount: formatMoney(depositCents) })}>
          <ChipGroup
            aria-label={t('form.deposits', { amount: formatMoney(depositCents) })}
            options={[
              { value: 'refunded', label: t('form.refunded') },
              { value: 'kept', label: t('form.kept') },
            ]}
            value={depositOutcome.field.value}
            onChange={depositOutcome.field.onChange}
          />
        </Field>
      )}
      {isScopeValid && renderPreview()}
    </Screen>
  );
}
