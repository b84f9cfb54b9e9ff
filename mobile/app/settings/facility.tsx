export { FacilitySettingsScreen as default } from '@/features/facility/FacilitySettingsScreen';
