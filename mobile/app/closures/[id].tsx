export { ClosureDetailScreen as default } from '@/features/closures/ClosureDetailScreen';
