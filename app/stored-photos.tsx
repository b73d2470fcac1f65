export { StoredPhotosScreen as default } from '../src/screens/settings/StoredPhotosScreen';
