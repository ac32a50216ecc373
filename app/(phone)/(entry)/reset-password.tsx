export { PhonePasswordResetScreen as default } from '@/components/entry/PhonePasswordResetScreen';
