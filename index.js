import '@sotto/native/polyfills';

import {createNativeServices} from '@sotto/native/createNativeServices';
import {registerApp} from '@sotto/native/registerApp';

import {App} from './App';
import {serverUrl} from './config/release.json';

registerApp(App, () => createNativeServices(serverUrl));
