export { NewBlockScreen as default } from '@/features/blocks/NewBlockScreen';
