import { auditRoutes } from './audit/routes';
import { costCentreRoutes } from './company/cost-centre-routes';
import { firstRunRoute } from './company/first-run';
import { watchMail } from './company/mail-health';
import { watchCalendar } from './company/new-day';
import { companyRoutes, installationRoutes } from './company/routes';
import { documentRoutes } from './documents/routes';
import { fileRoutes } from './files/routes';
import { describeApi } from './integrations/api-docs';
import { integrationRoutes } from './integrations/routes';
import { deliverWebhooks } from './integrations/webhook-delivery';
import { eventStreamRoute } from './notifications/event-stream';
import { notificationRoutes } from './notifications/routes';
import { APP_BUILD, CONSOLE_BUILD } from './paths';
import { accountRoutes } from './people/account-routes';
import { delegationRoutes } from './people/delegation-routes';
import { peopleRoutes } from './people/routes';
import { shareFairly } from './platform/http/fair-share';
import { createHttpServer } from './platform/http/server';
import { serveWebApp } from './platform/http/web-app';
import { quotePageRoutes } from './quotes/routes';
import { mailChoiceRoutes } from './reminders/routes';
import { watchReminders } from './reminders/watching';
import { reportRoutes } from './reports/routes';
import { actionRoutes } from './requests/action-routes';
import { requestRoutes } from './requests/routes';
import { watchClock } from './service/clock-repair';
import { healthRoute } from './service/health';
import { measureCalls } from './service/metrics';
import { sweepWhileServing } from './service/sweeping';
import type { Services } from './services';
import { requireSession } from './sign-in/caller';
import { signInRoutes } from './sign-in/routes';
import { sessionRoutes } from './sign-in/session-routes';
import { spreadsheetRoutes } from './spreadsheets/routes';
import { supplierRoutes } from './suppliers/routes';

const PUBLIC_ROUTES = [healthRoute, installationRoutes, firstRunRoute, signInRoutes, quotePageRoutes];

const SIGNED_IN_ROUTES = [
  sessionRoutes,
  peopleRoutes,
  accountRoutes,
  delegationRoutes,
  companyRoutes,
  costCentreRoutes,
  supplierRoutes,
  requestRoutes,
  actionRoutes,
  documentRoutes,
  fileRoutes,
  notificationRoutes,
  mailChoiceRoutes,
  eventStreamRoute,
  auditRoutes,
  reportRoutes,
  spreadsheetRoutes,
  integrationRoutes,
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
    await services.heavyWork.close();
    await db.close();
  });
  watchClock(app, services);
  watchCalendar(app, services);
  watchReminders(app, services);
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
