import { watchMail } from '../company/mail-health';
import { watchCalendar } from '../features/administration/new-day';
import { companyRoutes, installationRoutes } from '../features/administration/routes';
import { describeApi } from '../features/api-docs/routes';
import { apiKeyRoutes } from '../features/api-keys/routes';
import { auditRoutes } from '../features/audit-log/routes';
import { bankAccountRoutes } from '../features/bank-accounts/routes';
import { bankFileRoutes } from '../features/bank-files/routes';
import { bankStatementRoutes } from '../features/bank-statements/routes';
import { categoryRoutes } from '../features/categories/routes';
import { codingRoutes } from '../features/coding/routes';
import { batchApprovalRoutes } from '../features/batch-approval/routes';
import { costCentreRoutes } from '../features/cost-centres/routes';
import { dossierRoute } from '../features/dossier/routes';
import { evaluationRoutes } from '../features/evaluation/routes';
import { exchangeRateRoutes } from '../features/exchange-rates/routes';
import { fileRoutes } from '../features/files/routes';
import { goodsInRoutes } from '../features/goods-in/routes';
import { incomingInvoiceRoutes } from '../features/incoming-invoices/routes';
import { invoiceRoutes } from '../features/invoices/routes';
import { ledgerRoutes } from '../features/ledger/routes';
import { watchLedger } from '../features/ledger/take-turns';
import { eventStreamRoute } from '../features/notifications/event-stream';
import { mailChoiceRoutes } from '../features/notifications/mail-choice-routes';
import { notificationRoutes } from '../features/notifications/routes';
import { orderPageRoutes } from '../features/orders/order-page-routes';
import { orderRoutes } from '../features/orders/routes';
import { paymentRoutes } from '../features/payments/routes';
import { accountRoutes } from '../features/people/account-routes';
import { delegationRoutes } from '../features/people/deputy-routes';
import { peopleRoutes } from '../features/people/routes';
import { watchReminders } from '../features/reminders/schedule';
import { renewalRoutes } from '../features/renewals/routes';
import { reportRoutes } from '../features/reports/routes';
import { homeRoutes } from '../features/requests/home';
import { requestRoutes } from '../features/requests/routes';
import { reviewRoutes } from '../features/reviews/routes';
import { reviewRuleRoutes } from '../features/reviews/rule-routes';
import { checklistRoute } from '../features/setup/checklist';
import { firstRunRoute } from '../features/setup/first-run';
import { requireSession } from '../features/sign-in/authenticate';
import { signInRoutes } from '../features/sign-in/routes';
import { sessionRoutes } from '../features/sign-in/session-routes';
import { quotePageRoutes } from '../features/sourcing/quote-page-routes';
import { sourcingRoutes } from '../features/sourcing/routes';
import { spreadsheetRoutes } from '../features/spreadsheets/routes';
import { suggestionRoutes } from '../features/suggestions/routes';
import { supplierProposalRoutes } from '../features/suppliers/proposal-routes';
import { supplierRoutes } from '../features/suppliers/routes';
import { deliverWebhooks } from '../features/webhooks/delivery';
import { webhookRoutes } from '../features/webhooks/routes';
import { watchClock } from '../operations/clean-up/clock-repair';
import { sweepWhileServing } from '../operations/clean-up/expired-data';
import { watchForLostMail } from '../operations/clean-up/lost-mail';
import { healthRoute } from '../operations/monitoring/health';
import { measureCalls } from '../operations/monitoring/metrics';
import { shareFairly } from '../platform/http/fair-share';
import { createHttpServer } from '../platform/http/server';
import { serveWebApp } from '../platform/http/web-app';
import { APP_BUILD, CONSOLE_BUILD } from '../platform/paths';
import type { Services } from '../purchases/services';

const PUBLIC_ROUTES = [healthRoute, installationRoutes, firstRunRoute, signInRoutes, quotePageRoutes, orderPageRoutes];

const SIGNED_IN_ROUTES = [
  sessionRoutes,
  peopleRoutes,
  accountRoutes,
  delegationRoutes,
  companyRoutes,
  checklistRoute,
  exchangeRateRoutes,
  costCentreRoutes,
  categoryRoutes,
  codingRoutes,
  reviewRuleRoutes,
  supplierRoutes,
  supplierProposalRoutes,
  bankAccountRoutes,
  homeRoutes,
  requestRoutes,
  suggestionRoutes,
  reviewRoutes,
  batchApprovalRoutes,
  sourcingRoutes,
  orderRoutes,
  goodsInRoutes,
  invoiceRoutes,
  incomingInvoiceRoutes,
  paymentRoutes,
  bankFileRoutes,
  bankStatementRoutes,
  evaluationRoutes,
  renewalRoutes,
  dossierRoute,
  fileRoutes,
  notificationRoutes,
  mailChoiceRoutes,
  eventStreamRoute,
  auditRoutes,
  reportRoutes,
  ledgerRoutes,
  spreadsheetRoutes,
  apiKeyRoutes,
  webhookRoutes,
];

/** Puts the server together without listening. Closing it closes the mailer and the database too. */
export function buildApp(services: Services) {
  const { db, mailer, log, publicUrl, trustedProxies, signInRedirects } = services;
  const formTargets = signInRedirects.filter((uri) => !uri.startsWith(publicUrl)).map((uri) => new URL(uri).protocol);
  const app = createHttpServer({ log, trustedProxies, formTargets: [...new Set(formTargets)] });

  const mailWatch = watchMail(services);
  app.addHook('onClose', async () => {
    await mailWatch.stop();
    await mailer?.close();
    await services.workers.close();
    await db.close();
  });
  watchClock(app, services);
  watchCalendar(app, services);
  watchReminders(app, services);
  watchLedger(app, services);
  watchForLostMail(app, services);
  deliverWebhooks(app, services);
  sweepWhileServing(app, services);
  describeApi(app, services);
  const metricsRoute = measureCalls(app);

  app.register((open) => {
    open.get('/', (_, reply) => reply.redirect(`${publicUrl}/app/`));
    serveWebApp(open, { prefix: '/app', folder: APP_BUILD, publicUrl });
    serveWebApp(open, { prefix: '/console', folder: CONSOLE_BUILD, publicUrl });
    for (const routes of PUBLIC_ROUTES) open.register((scope) => routes(scope, services));
  });
  app.register((signedIn) => {
    requireSession(signedIn, services);
    shareFairly(signedIn);
    for (const routes of [...SIGNED_IN_ROUTES, metricsRoute]) signedIn.register((scope) => routes(scope, services));
  });
  return app;
}
