export { PendingScreen as default } from '@/components/phone/entry/PendingScreen';
