// The development entry for a phone: the native modules, the local API and a fake store.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { DevelopmentApp } from './DevelopmentApp';

AppRegistry.registerComponent(appName, () => DevelopmentApp);
