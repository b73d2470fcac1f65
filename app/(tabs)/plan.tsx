export { PlanTabScreen as default } from '../../src/screens/plan/PlanTabScreen';
