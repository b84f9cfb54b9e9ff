import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi, useRequestId } from '@/api';
import type { ApiSchema, Booking, CreateCustomerRequest } from '@/api/types';
import { OptionSheet, useToast } from '@/components';

import { ConflictSheet, type SeriesConflicts } from './ConflictSheet';
import { useCreateSeries, useUpdateSeries } from './seriesQueries';
import type { SeriesScope } from './SeriesScopeField';
import { usePrompt } from './usePrompt';

type SaveOutcome = 'saved' | 'dismissed';
type SeriesChanges = Omit<
  ApiSchema<'UpdateSeriesRequest'>,
  'requestId' | 'fromBookingId' | 'version'
>;

interface SeriesEditor {
  /** Render once in the screen that uses the hook. */
  sheets: ReactElement;
  /** Resolves to null when the user closes the sheet without choosing. */
  askScope: () => Promise<SeriesScope | null>;
  createSeries: (
    request: ApiSchema<'CreateSeriesRequest'>,
    newCustomer?: CreateCustomerRequest | null,
  ) => Promise<SaveOutcome>;
  updateFollowing: (booking: Booking, changes: SeriesChanges) => Promise<SaveOutcome>;
}

/** Saves a series from the booking editor, showing conflicting dates first. Failures reject with `ApiError`. */
export function useSeriesEditor(): SeriesEditor {
  const { t } = useTranslation('series');
  const api = useApi();
  const showToast = useToast();
  const getRequestId = useRequestId();
  const creation = useCreateSeries();
  const update = useUpdateSeries();
  const scopePrompt = usePrompt<null, SeriesScope | null>();
  const conflictPrompt = usePrompt<SeriesConflicts, boolean>();

  async function confirmConflicts(conflicts: SeriesConflicts): Promise<boolean> {
    return conflicts.dates.length === 0 || conflictPrompt.ask(conflicts);
  }

  return {
    askScope: () => scopePrompt.ask(null),

    async createSeries(body, newCustomer) {
      const { skippedDates } = await api.post('/booking-series/preview', { body });
      if (!(await confirmConflicts({ operation: 'create', dates: skippedDates })))
        return 'dismissed';
      const series = await creation.mutateAsync({ body, newCustomer });
      showToast({ message: t('created', { count: series.skippedDates.length }) });
      return 'saved';
    },

    async updateFollowing({ id, seriesId, version }, changes) {
      if (seriesId === null) throw new Error(`booking ${id} has no seriesId`);
      const fields = { ...changes, fromBookingId: id, version };
      const request = {
        path: { id: seriesId },
        body: { ...fields, requestId: getRequestId(fields) },
      };
      const { skippedDates } = await api.post('/booking-series/{id}/preview', request);
      if (!(await confirmConflicts({ operation: 'update', dates: skippedDates })))
        return 'dismissed';
      await update.mutateAsync(request);
      showToast({ message: t('updated') });
      return 'saved';
    },

    sheets: (
      <>
        <OptionSheet<SeriesScope>
          isOpen={scopePrompt.isOpen}
          onClose={() => scopePrompt.answer(null)}
          onSelect={scopePrompt.answer}
          title={t('scope.title')}
          options={[
            {
              value: 'single',
              icon: 'calendar-outline',
              label: t('scope.single'),
              description: t('scope.singleHint'),
            },
            {
              value: 'following',
              icon: 'repeat',
              label: t('scope.following'),
              description: t('scope.followingHint'),
            },
          ]}
        />
        {conflictPrompt.question && (
          <ConflictSheet
            {...conflictPrompt.question}
            isOpen={conflictPrompt.isOpen}
            onAnswer={conflictPrompt.answer}
          />
        )}
      </>
    ),
  };
}
