export { PhoneSignInScreen as default } from '@/components/phone/entry/PhoneSignInScreen';
