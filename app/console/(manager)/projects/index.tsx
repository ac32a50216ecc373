export { ProjectsScreen as default } from '@/components/console/projects/ProjectsScreen';
