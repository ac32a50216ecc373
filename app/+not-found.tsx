export { UnknownPageScreen as default } from '@/components/shared/shell/UnknownPageScreen';
