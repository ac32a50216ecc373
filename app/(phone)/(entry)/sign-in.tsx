export { PhoneSignInScreen as default } from '@/components/entry/PhoneSignInScreen';
