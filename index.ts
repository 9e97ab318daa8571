import { createNativePlatform } from '@/platform/native/native-platform';
import { registerApp } from '@/register-app';

registerApp(createNativePlatform());
