export { TabNavigator as default } from '../../src/navigation/TabNavigator';
