import { useApi } from '@/api';
import { useFacilityConfig } from '@/sync';

import { listCustomerSheets } from './sheets';
import { EXPORT_TIMEOUT_MS, useWorkbookExport } from './useWorkbookExport';

interface CustomerExport {
  /** Reports its own outcome in a toast, and never rejects. */
  exportCustomer: (customerId: string) => Promise<void>;
  isExporting: boolean;
}

/** Shares one customer's data as a workbook, to answer their LGPD access request. Owner only. */
export function useCustomerExport(): CustomerExport {
  const api = useApi();
  const config = useFacilityConfig();
  const { exportWorkbook, progress } = useWorkbookExport();

  async function exportCustomer(id: string): Promise<void> {
    await exportWorkbook(async () => {
      const data = await api.get('/customers/{id}/export', {
        path: { id },
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      return {
        type: 'customer',
        name: data.customer.name,
        sheets: listCustomerSheets(data, config),
      };
    });
  }

  return { exportCustomer, isExporting: progress !== null };
}
