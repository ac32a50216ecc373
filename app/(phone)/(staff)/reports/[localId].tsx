export { ReportScreen as default } from '@/components/phone/report/ReportScreen';
