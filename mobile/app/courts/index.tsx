export { CourtsScreen as default } from '@/features/courts/CourtsScreen';
