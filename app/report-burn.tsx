export { ReportBurnScreen as default } from '../src/screens/reportBurn/ReportBurnScreen';
