export { ServicesContext, useServices } from './context';
export type * from './types';
export { useNow } from './useNow';
