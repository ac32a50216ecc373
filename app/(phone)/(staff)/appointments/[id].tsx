export { AppointmentScreen as default } from '@/components/workDetail/AppointmentScreen';
