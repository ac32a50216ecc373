export { SettingsScreen as default } from '@/components/phone/settings/SettingsScreen';
