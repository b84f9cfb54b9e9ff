export { EditBookingScreen as default } from '@/features/booking-editor/EditBookingScreen';
