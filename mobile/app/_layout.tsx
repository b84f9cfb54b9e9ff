export { RootLayout as default } from '@/root/RootLayout';
export { RouteErrorBoundary as ErrorBoundary } from '@/root/RouteErrorBoundary';
