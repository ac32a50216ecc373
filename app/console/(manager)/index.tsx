export { DashboardScreen as default } from '@/components/console/dashboard/DashboardScreen';
