export { EditBlockScreen as default } from '@/features/blocks/EditBlockScreen';
