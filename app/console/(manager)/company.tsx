export { CompanyScreen as default } from '@/components/company/CompanyScreen';
