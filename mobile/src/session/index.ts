export { useSession, useSessionManager, type Session } from './useSession';
