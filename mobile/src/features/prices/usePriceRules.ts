import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { createId, useApi } from '@/api';
import type { PriceRule } from '@/api/types';
import { useServerQuery, useWrite } from '@/sync';

import type { PriceRuleFields } from './priceRuleForm';
import type { PriceGap } from './priceText';

export type PriceRulesQuery = UseQueryResult<{ rules: PriceRule[]; gaps: PriceGap[] }>;

export function usePriceRules(): PriceRulesQuery {
  const api = useApi();
  return useServerQuery({
    queryKey: ['priceRules'],
    queryFn: ({ signal }) => api.get('/price-rules', { signal }),
  });
}

/** Updates the rule with `existingId`, or creates one rule for each selected court. */
export function useSavePriceRule(
  existingId: string | undefined,
): UseMutationResult<void, Error, PriceRuleFields> {
  const api = useApi();
  const sentRuleIds = useRef(new Map<string | null, string>());

  async function createRule(
    courtId: string | null,
    fields: Omit<PriceRuleFields, 'courtIds'>,
  ): Promise<void> {
    const sentId = sentRuleIds.current.get(courtId);
    const id = sentId ?? createId();
    sentRuleIds.current.set(courtId, id);
    await api.post('/price-rules', { body: { id, courtId, ...fields } });
    // A repeated create keeps the first attempt's row, which lacks any later correction.
    if (sentId) await api.patch('/price-rules/{id}', { path: { id }, body: fields });
  }

  return useWrite({
    mutationFn: async ({ courtIds, ...fields }: PriceRuleFields) => {
      if (existingId) {
        const body = { courtId: courtIds[0] ?? null, ...fields };
        await api.patch('/price-rules/{id}', { path: { id: existingId }, body });
        return;
      }
      for (const courtId of courtIds.length > 0 ? courtIds : [null]) {
        await createRule(courtId, fields);
      }
    },
  });
}

export function useDeletePriceRule(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useWrite({
    mutationFn: (id: string) => api.delete('/price-rules/{id}', { path: { id } }),
  });
}
