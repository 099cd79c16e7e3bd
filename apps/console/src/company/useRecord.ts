import { useState } from 'react';
import { toast } from '../ui/toast';

interface Calls<Item, Input> {
  get: (id: string) => Promise<Item>;
  create: (input: Input) => Promise<Item>;
  update: (id: string, change: NoInfer<Input> & { version: number }) => Promise<Item>;
}

/** The person, supplier or cost centre that a drawer edits, as last seen. Undefined while one is being added. */
export function useRecord<Item extends { id: string; name: string; version: number }, Input>(
  calls: Calls<Item, Input>,
  opened: Item | undefined,
) {
  const [stored, setStored] = useState(opened);
  return {
    stored,
    setStored,
    reload: stored && (() => calls.get(stored.id).then(setStored)),
    save: async (input: Input) => {
      const saved = await (stored
        ? calls.update(stored.id, { ...input, version: stored.version })
        : calls.create(input));
      toast(`${saved.name} is saved`);
      return saved;
    },
  };
}
