import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { RouteErrorView } from '@/components';
import { useServices } from '@/services';

/** Replaces only the route that threw, so that the rest of the app stays usable. */
export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return <RouteErrorView retry={retry} />;
}
