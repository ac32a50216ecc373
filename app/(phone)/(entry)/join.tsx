export { JoinCompanyScreen as default } from '@/components/phone/entry/JoinCompanyScreen';
