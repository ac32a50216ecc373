export { LicenceExpiredScreen as default } from '@/components/phone/entry/LicenceExpiredScreen';
