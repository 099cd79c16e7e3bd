import { useLanguage } from '../services/language';
import { useMe } from '../services/session';
import { ReadOnlyContext } from '../ui/read-only';
import { ForbiddenPage } from './error-pages';
import { mayOpen, mayUse, type ConsolePage } from './pages';

export function RoleGuard({ page }: { page: ConsolePage }) {
  const me = useMe();
  useLanguage();
  if (!mayOpen(me, page)) return <ForbiddenPage />;
  return (
    <ReadOnlyContext value={!mayUse(me, page)}>
      <page.component />
    </ReadOnlyContext>
  );
}
