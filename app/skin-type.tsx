export { SkinTypeScreen as default } from '../src/screens/skinType/SkinTypeScreen';
