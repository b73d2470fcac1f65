import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// A query can wait for a real server, on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
