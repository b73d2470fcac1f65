export { PassportScreen as default } from '../../src/screens/passport/PassportScreen';
