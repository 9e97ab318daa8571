import './web.css';

import { registerApp } from '@/register-app';

import { browserPlatform } from './browser/browser-platform';
import { warnIfOpenInAnotherTab } from './browser/single-tab-guard';
import { simulateSystemBackAction } from './browser/system-back-action';
import { mountDevicePanel } from './panel/mount-device-panel';

warnIfOpenInAnotherTab();
simulateSystemBackAction();
mountDevicePanel(registerApp(browserPlatform));
