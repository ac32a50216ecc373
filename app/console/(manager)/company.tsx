export { CompanyScreen as default } from '@/components/console/company/CompanyScreen';
