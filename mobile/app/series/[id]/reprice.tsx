export { RepriceSeriesScreen as default } from '@/features/series/RepriceSeriesScreen';
