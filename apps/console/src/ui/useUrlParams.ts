import { useSearchParams } from 'react-router';
import type { z } from 'zod';

export type ParamChanges = Record<string, string | number | boolean | undefined>;

/** A page's filters, kept in its address and read with the server's own schema. What that refuses is ignored. */
export function useUrlParams<Params>(schema: z.ZodType<Params>, defaults: Record<string, string> = {}) {
  const [search, setSearch] = useSearchParams();
  const refused = schema.safeParse({ ...defaults, ...Object.fromEntries(search) }).error?.issues ?? [];
  const accepted = [...search].filter(([name]) => refused.every(({ path }) => (path[0] ?? name) !== name));

  /** Any change but a turn of the page leads back to the first page. */
  function set(changes: ParamChanges, state?: unknown) {
    const next = new URLSearchParams(location.search);
    const all: ParamChanges = { cursor: undefined, page: undefined, ...changes };
    for (const [name, value = ''] of Object.entries(all)) {
      if (String(value) === (defaults[name] ?? '')) next.delete(name);
      else next.set(name, String(value));
    }
    setSearch(next, { replace: true, state, preventScrollReset: !('page' in changes) });
  }

  return { params: schema.parse({ ...defaults, ...Object.fromEntries(accepted) }), set };
}
