import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { createId, hasErrorCode, useApi, useCreateResource } from '@/api';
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
  const createResource = useCreateResource();
  const sentRuleIds = useRef(new Map<string | null, string>());

  async function createRule(
    courtId: string | null,
    fields: Omit<PriceRuleFields, 'courtIds'>,
  ): Promise<void> {
    const id = sentRuleIds.current.get(courtId) ?? createId();
    sentRuleIds.current.set(courtId, id);
    await createResource({
      id,
      create: () => api.post('/price-rules', { body: { id, courtId, ...fields } }),
      reconcile: () => api.patch('/price-rules/{id}', { path: { id }, body: fields }),
    });
  }

  /** A failed save may have stored rules for courts that the user has since deselected. */
  async function deleteDeselectedRules(courtIds: readonly (string | null)[]): Promise<void> {
    for (const [courtId, id] of sentRuleIds.current) {
      if (courtIds.includes(courtId)) continue;
      try {
        await api.delete('/price-rules/{id}', { path: { id } });
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
      sentRuleIds.current.delete(courtId);
    }
  }

  return useWrite({
    mutationFn: async ({ courtIds, ...fields }: PriceRuleFields) => {
      if (existingId) {
        const body = { courtId: courtIds[0] ?? null, ...fields };
        await api.patch('/price-rules/{id}', { path: { id: existingId }, body });
        return;
      }
      const ruleCourtIds = courtIds.length > 0 ? courtIds : [null];
      await deleteDeselectedRules(ruleCourtIds);
      for (const courtId of ruleCourtIds) await createRule(courtId, fields);
    },
  });
}

export function useDeletePriceRule(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useWrite({
    mutationFn: (id: string) => api.delete('/price-rules/{id}', { path: { id } }),
  });
}
