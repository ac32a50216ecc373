export { AgendaScreen as default } from '@/components/phone/agenda/AgendaScreen';
