import type { Http } from '../platform/http/server';
import type { Services } from '../services';

export function quotePageRoutes(_app: Http, _services: Services): void {}
