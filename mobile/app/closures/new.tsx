export { NewClosureScreen as default } from '@/features/closures/NewClosureScreen';
