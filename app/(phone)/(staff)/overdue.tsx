export { OverdueScreen as default } from '@/components/agenda/OverdueScreen';
