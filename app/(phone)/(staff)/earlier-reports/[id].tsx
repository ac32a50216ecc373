export { EarlierReportScreen as default } from '@/components/phone/report/EarlierReportScreen';
