export { PlanDetailScreen as default } from '../../src/screens/plan/PlanDetailScreen';
