export { SeriesDetailScreen as default } from '@/features/series/SeriesDetailScreen';
