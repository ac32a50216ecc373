export { MyReportsScreen as default } from '@/components/phone/myReports/MyReportsScreen';
