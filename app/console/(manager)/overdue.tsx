export { OverdueScreen as default } from '@/components/console/dashboard/OverdueScreen';
