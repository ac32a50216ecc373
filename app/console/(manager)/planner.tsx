export { PlannerScreen as default } from '@/components/console/planner/PlannerScreen';
