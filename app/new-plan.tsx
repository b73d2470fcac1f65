export { NewPlanScreen as default } from '../src/screens/newPlan/NewPlanScreen';
