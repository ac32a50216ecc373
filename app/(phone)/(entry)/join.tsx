export { JoinCompanyScreen as default } from '@/components/entry/JoinCompanyScreen';
