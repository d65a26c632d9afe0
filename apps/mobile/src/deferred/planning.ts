export { PlanScreen } from '@/screens/plan/PlanScreen';
