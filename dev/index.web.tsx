import {registerRootComponent} from 'expo';
import './preview/preview.css';
import {PreviewDesk} from './preview/PreviewDesk';
import {PreviewPhone} from './preview/PreviewPhone';

// The app has a frame of its own, so that the window it measures is a phone's.
registerRootComponent(
  window.location.pathname === '/phone' ? PreviewPhone : PreviewDesk,
);
