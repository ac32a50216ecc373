export { UnknownPageScreen as default } from '@/components/shell/UnknownPageScreen';
