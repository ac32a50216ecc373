export { AccountScreen as default } from '@/components/console/account/AccountScreen';
