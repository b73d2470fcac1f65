export { NotFoundScreen as default } from '../src/screens/recovery/NotFoundScreen';
