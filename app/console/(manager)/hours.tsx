export { HoursScreen as default } from '@/components/console/hours/HoursScreen';
