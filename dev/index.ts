import './web.css';

import { registerApp } from '@/register-app';

import { browserPlatform } from './browser/browser-platform';
import { simulateSystemBackAction } from './browser/system-back-action';
import { mountDevicePanel } from './panel/mount-device-panel';

simulateSystemBackAction();
mountDevicePanel(registerApp(browserPlatform));
