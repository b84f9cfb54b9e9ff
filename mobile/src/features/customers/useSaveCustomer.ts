import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { createId, useApi, useCreateResource } from '@/api';
import type { Customer } from '@/api/types';
import { useWrite } from '@/sync';

import type { CustomerFields } from './customerSchema';

interface CustomerSave {
  fields: CustomerFields;
  /** An edit sends only these, so it keeps what another member changed meanwhile. */
  changedNames: readonly string[];
}

/** Creates a customer, or updates the one with `existingId`. */
export function useSaveCustomer(
  existingId: string | undefined,
): UseMutationResult<Customer, Error, CustomerSave> {
  const api = useApi();
  const [id] = useState(() => existingId ?? createId());
  const createResource = useCreateResource();

  async function saveCustomer({ fields, changedNames }: CustomerSave): Promise<Customer> {
    if (existingId) {
      const entries = Object.entries(fields).filter(([name]) => changedNames.includes(name));
      return api.patch('/customers/{id}', { path: { id }, body: Object.fromEntries(entries) });
    }
    return createResource({
      id,
      create: () => api.post('/customers', { body: { id, ...fields } }),
      reconcile: () => api.patch('/customers/{id}', { path: { id }, body: fields }),
    });
  }

  return useWrite({
    mutationFn: saveCustomer,
    getChanges: (customer) => ({ customers: [customer] }),
  });
}
