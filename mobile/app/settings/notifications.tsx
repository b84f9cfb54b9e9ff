export { AlertSettingsScreen as default } from '@/features/notifications/AlertSettingsScreen';
