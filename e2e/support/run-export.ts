import { exportApp } from './app-export';

exportApp();
