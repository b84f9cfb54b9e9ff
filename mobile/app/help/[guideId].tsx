export { GuideScreen as default } from '@/features/help/GuideScreen';
