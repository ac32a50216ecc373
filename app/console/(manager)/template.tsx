export { TemplateScreen as default } from '@/components/template/TemplateScreen';
