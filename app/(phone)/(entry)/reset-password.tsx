export { PhonePasswordResetScreen as default } from '@/components/phone/entry/PhonePasswordResetScreen';
