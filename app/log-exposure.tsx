export { LogExposureScreen as default } from '../src/screens/logExposure/LogExposureScreen';
