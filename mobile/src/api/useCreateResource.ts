import { useState } from 'react';

import { pickChangedFields } from '@/utils/changedFields';

import { ApiError, hasErrorCode } from './errors';

interface Creation<Resource> {
  id: string;
  create(): Promise<Resource>;
  /** Brings `stored`, which may be an earlier attempt's, in line with this attempt, or throws. */
  reconcile(stored: Resource): Resource | Promise<Resource>;
}

/**
 * Returns a function that creates a resource from a form. The server answers a repeated `id` with
 * what it stored first, which lacks whatever the user changed after a lost response, so a creation
 * that follows one is reconciled.
 */
export function useCreateResource(): <Resource>(creation: Creation<Resource>) => Promise<Resource> {
  const [possiblyStoredIds] = useState(() => new Set<string>());

  return async (creation) => {
    const isPossiblyStored = possiblyStoredIds.has(creation.id);
    try {
      const stored = await creation.create();
      possiblyStoredIds.add(creation.id);
      return isPossiblyStored ? await creation.reconcile(stored) : stored;
    } catch (error) {
      if (hasErrorCode(error, 'unreachable', 'service_unavailable', 'internal_error')) {
        possiblyStoredIds.add(creation.id);
      }
      throw error;
    }
  };
}

/** For a resource that no update can reconcile. Throws when a `requested` field is not stored. */
export function assertStoredFields<Fields extends object>(stored: Fields, requested: Fields): void {
  if (Object.keys(pickChangedFields(stored, requested)).length > 0) {
    throw new ApiError('saved_without_changes');
  }
}
