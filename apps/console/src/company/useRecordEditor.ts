import { useCreateOnce } from '../forms/useCreateOnce';
import { useStoredRecord } from '../forms/useStoredRecord';
import { t } from '../ui/messages';
import { toast } from '../ui/toast';

const FIRST_VERSION = 1;

interface Calls<Item, Input> {
  get: (id: string) => Promise<Item>;
  create: (input: Input, key: string) => Promise<Item>;
  update: (id: string, change: NoInfer<Input> & { version: number }) => Promise<Item>;
}

/** The person, supplier or cost centre that a drawer edits, as last seen. Undefined while one is being added. */
export function useRecordEditor<Item extends { id: string; name: string; version: number }, Input extends object>(
  calls: Calls<Item, Input>,
  opened: Item | undefined,
) {
  const { stored, setStored, reloadWithChanges } = useStoredRecord(opened);
  const add = useCreateOnce(calls.create, {
    update(added, input) {
      // If this update fails, the drawer stays open and edits the record that was added.
      setStored(added);
      return calls.update(added.id, { ...input, version: FIRST_VERSION });
    },
  });
  return {
    stored,
    setStored,
    reload: stored && (() => reloadWithChanges(stored.id, calls.get(stored.id))),
    save: async (input: Input) => {
      const saved = await (stored ? calls.update(stored.id, { ...input, version: stored.version }) : add(input));
      toast(t('companyList.saved', { name: saved.name }));
      return saved;
    },
  };
}
