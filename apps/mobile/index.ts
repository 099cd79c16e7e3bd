import './environment/no-eval';
import './global.css';
import { createApi, createEventChannel } from '@countersign/client';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { checkInBackground } from './context/check-in-background';
import { createConnection } from './context/connection';
import { backgroundCheck } from './device/background-check';
import { registerServiceWorker } from './device/installed-web-app';
import { installToken } from './device/install-token';

const connection = createConnection();
const services = { connection, api: createApi(connection), push: createEventChannel(connection, installToken) };

backgroundCheck.define(() => checkInBackground(services));
registerRootComponent(() => createElement(App, services));
registerServiceWorker();
