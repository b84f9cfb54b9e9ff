export { ClosureListScreen as default } from '@/features/closures/ClosureListScreen';
