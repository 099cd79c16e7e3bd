import type { Api } from '@countersign/client';
import { createContext } from 'react';
import type { AppConnection } from './connection';
import type { PushChannel } from './push-channel';
import { useRequiredContext } from './required-context';

/** What the app is handed when it starts. */
export interface Services {
  api: Api;
  connection: AppConnection;
  push: PushChannel;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useRequiredContext(ServicesContext);
export const useApi = () => useServices().api;
