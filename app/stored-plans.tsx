export { StoredPlansScreen as default } from '../src/screens/settings/StoredPlansScreen';
