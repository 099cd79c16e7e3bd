import { setImmediate as otherCalls } from 'node:timers/promises';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { sendPdf } from '../documents/send-pdf';
import { archiveRoute } from './archive-route';
import { drawDossier } from './job';
import { readRecord } from './record';

export function dossierRoute(app: Http, services: Services): void {
  app.get('/requests/:id/dossier.pdf', { schema: { params: ById } }, ({ caller, params }, reply) =>
    sendPdf(services, reply, drawDossier, async () => {
      const { record } = await readRecord(services, caller, params.id);
      await otherCalls();
      return JSON.stringify(record);
    }),
  );
  archiveRoute(app, services);
}
