// The order of the folders, from top to bottom. A folder imports only from those listed after it, type imports included.
// `*` stands for the files that lie directly in the parent folder. The linter enforces this.

export const LAYERS = {
  'apps/server/src': ['*', 'commands', 'wiring', 'operations', 'features', 'purchases', 'company', 'platform'],
  'apps/server/src/operations': ['backup', 'verify', 'rebuild', 'doctor', 'monitoring', 'clean-up'],
  'apps/server/src/features': [
    [
      'requests',
      'batch-approval',
      'sourcing',
      'suggestions',
      'orders',
      'evaluation',
      'goods-in',
      'reminders',
      'bank-files',
      'incoming-invoices',
      'invoices',
      'payments',
      'dossier',
      'renewals',
      'reports',
      'spreadsheets',
    ],
    [
      'bank-accounts',
      'setup',
      'people',
      'coding',
      'suppliers',
      'reviews',
      'categories',
      'cost-centres',
      'exchange-rates',
      'audit-log',
    ],
    ['notifications', 'sign-in', 'api-docs', 'api-keys', 'webhooks', 'administration'],
    ['invoice-reading', 'budgets', 'figures', 'documents', 'files'],
  ].flat(),
  'apps/server/src/features/documents': ['*', 'typesetting'],
  'apps/server/src/purchases': ['actions', 'listing', 'store', 'tasks', '*'],
  'apps/server/src/platform': ['installation', 'workers', 'mail', 'http', 'pages', 'database', '*'],
  'apps/server/src/platform/database': ['*', 'migrations', 'dialects', 'tables'],

  'packages/core/src': [
    ['spreadsheets', 'reports', 'reminders', 'integrations', 'notifications', 'warnings', 'administration'],
    ['bank-files', 'batch-approval', 'incoming-invoices', 'workflow'],
    ['renewals', 'evaluation', 'reviews', 'order-changes', 'deliveries', 'finance', 'coding', 'orders'],
    ['approval', 'sourcing', 'requests', 'budgets', 'bank-accounts'],
    ['model', 'people', 'schemas', 'money', '*'],
  ].flat(),
  'packages/core/src/workflow': ['detail', '*'],

  'apps/mobile': [
    ['test', 'scripts', '*', 'plugins', 'modules', 'public'],
    ['app', 'components', 'queries', 'context', 'environment', 'theme', 'device', 'i18n', 'assets'],
  ].flat(),
  'apps/mobile/components': [
    ['navigation', 'home', 'profile', 'notifications', 'sign-in', 'goods-in', 'bank-accounts', 'detail', 'editor'],
    ['renewals', 'evaluation', 'finance', 'delivery', 'decisions', 'reviews', 'order', 'offers', 'quotes'],
    ['requests', 'batch-approval', 'documents', 'files', 'suppliers', 'actions', 'people', 'budget', 'warnings'],
    ['form', 'Skeleton', 'ui', '*'],
  ].flat(),

  'apps/console/src': ['*', 'shell', 'features', 'company', 'forms', 'ui', 'services', 'theme'],
  'apps/console/src/features': [
    ['coding', 'ledger'],
    ['overview', 'settings', 'setup', 'import', 'deputies', 'suppliers', 'incoming-invoices', 'invoices', 'reports'],
    [
      'bank-accounts',
      'audit-log',
      'reviews',
      'cost-centres',
      'integrations',
      'exchange-rates',
      'users',
      'renewals',
      'requests',
      'sign-in',
    ],
  ].flat(),
  'apps/console/src/features/reports': ['*', 'charts'],
};
