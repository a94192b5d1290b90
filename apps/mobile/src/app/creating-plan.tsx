export { CreatingPlanScreen as default } from '@/features/plan/creating-plan-screen';
