import { useSearchParams } from 'react-router';
import type { z } from 'zod';

export type ParamChanges = Record<string, string | number | boolean | undefined>;

/** A page's filters, kept in its URL and parsed with the server's own schema. Invalid parameters are ignored. */
export function useUrlParams<Params>(schema: z.ZodType<Params>, defaults: Record<string, string> = {}) {
  const [search, setSearch] = useSearchParams();
  const refused = schema.safeParse({ ...defaults, ...Object.fromEntries(search) }).error?.issues ?? [];
  const accepted = [...search].filter(([name]) => refused.every(({ path }) => (path[0] ?? name) !== name));

  /** Changing a filter or the order goes back to the first page. */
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
