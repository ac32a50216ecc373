export { ActivityScreen as default } from '@/components/phone/workDetail/ActivityScreen';
