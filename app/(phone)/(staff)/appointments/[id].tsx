export { AppointmentScreen as default } from '@/components/phone/workDetail/AppointmentScreen';
