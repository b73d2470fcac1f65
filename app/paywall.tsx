export { PaywallScreen as default } from '../src/screens/paywall/PaywallScreen';
