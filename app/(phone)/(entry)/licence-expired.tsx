export { LicenceExpiredScreen as default } from '@/components/entry/LicenceExpiredScreen';
