import {
  fold,
  holderMeant,
  refuse,
  taxKeyOf,
  type CheckResult,
  type Supplier,
  type SupplierInput,
} from '@countersign/core';
import { msg } from '../../platform/messages';

/** Suppliers grouped by a key, such as their name. One whose key is null is left out. */
class Index {
  private readonly groups = new Map<string | null, Map<string, Supplier>>();

  constructor(private readonly keyOf: (supplier: Supplier) => string | null) {}

  add(supplier: Supplier): void {
    const key = this.keyOf(supplier);
    if (key !== null) this.groups.set(key, this.get(key).set(supplier.id, supplier));
  }

  remove(supplier: Supplier): void {
    this.get(this.keyOf(supplier)).delete(supplier.id);
  }

  /** By id. */
  get(key: string | null): Map<string, Supplier> {
    return this.groups.get(key) ?? new Map<string, Supplier>();
  }
}

const hasOtherThan = (id: string, group: Map<string, Supplier>) => group.size > (group.has(id) ? 1 : 0);

/** The suppliers that an edit or an import could mean or clash with. */
export class SupplierMatcher {
  readonly ids = new Set<string>();
  private readonly byTaxKey = new Index(({ taxNumber }) => taxKeyOf(taxNumber));
  private readonly byName = new Index(({ name }) => fold(name));
  private readonly unnumberedByName = new Index(({ name, taxNumber }) => (taxKeyOf(taxNumber) ? null : fold(name)));
  private readonly indexes = [this.byTaxKey, this.byName, this.unnumberedByName];

  add(supplier: Supplier): void {
    this.ids.add(supplier.id);
    for (const index of this.indexes) index.add(supplier);
  }

  remove(supplier: Supplier): void {
    for (const index of this.indexes) index.remove(supplier);
  }

  /** The supplier that an imported row means. A match by name never puts other text in place of a real tax number. */
  find({ name, taxNumber = '' }: SupplierInput): Supplier | undefined {
    const holders = [...this.byTaxKey.get(taxKeyOf(taxNumber)).values()];
    if (holders.length > 0) return holderMeant({ name, taxNumber }, holders);
    const unnumbered = [...this.unnumberedByName.get(fold(name)).values()];
    const exact = unnumbered.find((supplier) => supplier.taxNumber === taxNumber);
    if (exact) return exact;
    const [namesake, another] = this.byName.get(fold(name)).values();
    return namesake && !another && !(taxKeyOf(namesake.taxNumber) && taxNumber) ? namesake : undefined;
  }

  /**
   * A supplier that was entered twice could be paid twice for one invoice. Namesakes need tax numbers to tell them apart.
   * Only a clash that the edit itself makes is refused, so suppliers that were stored with one can still be edited.
   */
  checkNotEnteredTwice(before: Supplier | null, { id, name, taxNumber }: Supplier): CheckResult {
    const taxKey = taxKeyOf(taxNumber);
    const renumbered = !before || taxKeyOf(before.taxNumber) !== taxKey;
    const renamed = !before || fold(before.name) !== fold(name);

    const [holder, twin] = this.byTaxKey.get(taxKey).values();
    if (renumbered && holder) {
      const message = twin
        ? msg('companyEdit.taxNumberTakenTwice', { name: holder.name, other: twin.name })
        : msg('companyEdit.taxNumberTaken', { name: holder.name });
      return refuse('already_exists', { path: 'taxNumber', message });
    }

    const lookalikes = (taxKey ? this.unnumberedByName : this.byName).get(fold(name));
    const losesNumber = renumbered && !taxKey;
    if (!(renamed || losesNumber) || !hasOtherThan(id, lookalikes)) return undefined;
    return refuse('already_exists', {
      path: 'name',
      message: msg('companyEdit.supplierNameTaken'),
    });
  }
}
