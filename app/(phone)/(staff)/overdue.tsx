export { OverdueScreen as default } from '@/components/phone/agenda/OverdueScreen';
