import { createRequiredContext } from '@/utils/createRequiredContext';

import type { SyncEngine } from './syncEngine';

export const [SyncContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncContext');
