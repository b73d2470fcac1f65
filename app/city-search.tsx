export { CitySearchScreen as default } from '../src/screens/citySearch/CitySearchScreen';
