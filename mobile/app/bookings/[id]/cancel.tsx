export { CancelBookingScreen as default } from '@/features/bookings/CancelBookingScreen';
