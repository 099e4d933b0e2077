import { registerRootComponent } from 'expo';

import { createApp } from '@bootstrap/create-app';

import { mountDevMenu } from './menu/dev-menu';
import { addTimestampToClicks, restoreTextareaFocusAfterReturn, suppressClickAfterDrag } from './phone-input';
import { createBrowserDevice } from './stand-ins/browser-device';
import './preview.css';

const device = createBrowserDevice();

registerRootComponent(createApp(device));
mountDevMenu(device);
restoreTextareaFocusAfterReturn();
suppressClickAfterDrag();
addTimestampToClicks();
