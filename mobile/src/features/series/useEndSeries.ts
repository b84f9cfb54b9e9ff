import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import type { ApiSchema } from '@/api/types';
import { useToast } from '@/components';
import { useWrite } from '@/sync';

interface EndSeriesVariables {
  seriesId: string;
  /** The first booking to remove. Without it, the series ends now. */
  fromBookingId?: string;
}

export function useEndSeries(): UseMutationResult<
  ApiSchema<'BookingSeries'>,
  Error,
  EndSeriesVariables
> {
  const { t } = useTranslation('series');
  const api = useApi();
  const showToast = useToast();
  return useWrite({
    mutationFn: async ({ seriesId, fromBookingId }: EndSeriesVariables) => {
      const series = await api.post('/booking-series/{id}/end', {
        path: { id: seriesId },
        body: { fromBookingId },
      });
      showToast({ message: t('end.done') });
      return series;
    },
  });
}
