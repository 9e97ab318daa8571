import { exportWebApp } from './expo-process';

void exportWebApp();
