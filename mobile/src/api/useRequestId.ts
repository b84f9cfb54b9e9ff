import { useRef } from 'react';

import { createId } from './createId';

/**
 * Returns a function that gives the same id while it receives equal `fields`, so that the server
 * recognizes a retry and still applies a changed request.
 */
export function useRequestId(): (fields: unknown) => string {
  const latestRequest = useRef<{ key: string; id: string }>(undefined);
  return (fields) => {
    const key = JSON.stringify(fields);
    if (latestRequest.current?.key !== key) latestRequest.current = { key, id: createId() };
    return latestRequest.current.id;
  };
}
