import { registerRootComponent } from 'expo';
import { createApp } from './app/createApp.jsx';
import { createDeviceServices } from './services/createDeviceServices.js';

registerRootComponent(createApp(createDeviceServices()));
