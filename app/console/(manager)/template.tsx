export { TemplateScreen as default } from '@/components/console/template/TemplateScreen';
