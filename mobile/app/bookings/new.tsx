export { NewBookingScreen as default } from '@/features/booking-editor/NewBookingScreen';
