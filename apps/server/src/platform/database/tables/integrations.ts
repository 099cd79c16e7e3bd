export interface IntegrationTables {
  apiKeys: { id: string; name: string; digest: string };
}
