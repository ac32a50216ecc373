export { PendingScreen as default } from '@/components/entry/PendingScreen';
