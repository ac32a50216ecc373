export { ActivityScreen as default } from '@/components/workDetail/ActivityScreen';
