export { MyHoursScreen as default } from '@/components/phone/hours/MyHoursScreen';
