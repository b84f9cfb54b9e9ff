export { DeletionPendingScreen as default } from '@/features/privacy/DeletionPendingScreen';
