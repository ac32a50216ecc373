export { OverdueScreen as default } from '@/components/dashboard/OverdueScreen';
