export { NewCourtScreen as default } from '@/features/courts/NewCourtScreen';
