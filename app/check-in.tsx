export { CheckInScreen as default } from '../src/screens/checkIn/CheckInScreen';
