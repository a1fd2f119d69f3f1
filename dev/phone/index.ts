import '@sotto/native/polyfills';

import {registerApp} from '@sotto/native/registerApp';

import {App} from '../../App';
import {createDebugServices} from './createDebugServices';

registerApp(App, createDebugServices);
