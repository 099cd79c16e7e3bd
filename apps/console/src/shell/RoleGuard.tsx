import { useMe } from '../services/session';
import { ForbiddenPage } from './error-pages';
import { mayOpen, type ConsolePage } from './pages';

export function RoleGuard({ page }: { page: ConsolePage }) {
  return mayOpen(useMe(), page) ? <page.component /> : <ForbiddenPage />;
}
