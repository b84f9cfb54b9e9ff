import { useMemo } from 'react';

import type { Customer } from '@/api/types';
import { useCustomers } from '@/sync';

import { getSearchIndex, searchCustomers } from './customerSearch';

/** Searches the cached customers by name or phone. An empty `query` returns all of them. */
export function useCustomerSearch(query: string): Customer[] {
  const customers = useCustomers();
  return useMemo(() => searchCustomers(getSearchIndex(customers), query), [customers, query]);
}
