import {createRoot} from 'react-dom/client';

import {loadInterfaceFonts} from '../services/fontLoader';
import {createViewerServices} from './createViewerServices';
import {Viewer} from './Viewer';

import 'virtual:colors.css';
import '../reactNativeRoot.css';
import './document.css';

loadInterfaceFonts().then(() =>
  createRoot(document.getElementById('root')!).render(
    <Viewer services={createViewerServices()} />,
  ),
);
