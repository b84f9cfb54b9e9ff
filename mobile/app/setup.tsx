export { SetupScreen as default } from '@/features/facility/SetupScreen';
