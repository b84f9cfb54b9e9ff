export { EditCourtScreen as default } from '@/features/courts/EditCourtScreen';
