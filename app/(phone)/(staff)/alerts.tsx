export { AlertsScreen as default } from '@/components/phone/alerts/AlertsScreen';
