export { ProjectScreen as default } from '@/components/console/projects/ProjectScreen';
