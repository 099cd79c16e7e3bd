import './environment/no-eval';
import './global.css';
import { createApi } from '@countersign/client';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { createConnection } from './context/connection';

const connection = createConnection();
const api = createApi(connection);

registerRootComponent(() => createElement(App, { api, connection }));
