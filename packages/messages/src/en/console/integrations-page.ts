export const integrationsPage = {
  title: 'Integrations',
  subtitle: 'Connect your accounting and other systems',
  apiDocs: 'API docs',
  paused: 'Paused',
} as const;
