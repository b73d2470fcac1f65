import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createDevEnvironment } from './client/createDevEnvironment';
import { DevRoot } from './client/DevRoot';

// Only one host is ever loaded: the phone's imports modules that do not exist in a browser.
const hostModule =
  Platform.OS === 'web'
    ? import('./client/browser/browserHost')
    : import('./client/phone/phoneHost');
const pendingEnvironment = hostModule.then(({ createHost }) => createDevEnvironment(createHost));

registerRootComponent(() => <DevRoot pendingEnvironment={pendingEnvironment} />);
