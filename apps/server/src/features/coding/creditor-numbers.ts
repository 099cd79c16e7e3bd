import { invalid, type Supplier, type SupplierInput } from '@countersign/core';
import { msg } from '../../platform/messages';
import type { OpenListEditor } from '../administration/list-editor';
import { supplierEditor } from '../suppliers/save';

/** Finds suppliers as their own import does, but adds none and changes nothing but the creditor number. */
export const creditorNumberEditor: OpenListEditor<Supplier, SupplierInput> = (context) => {
  const suppliers = supplierEditor(context);
  return {
    ...suppliers,
    propose: (before, { name, creditorNumber = '' }) =>
      before
        ? suppliers.propose(before, { name: before.name, creditorNumber })
        : invalid('name', msg('coding.unknownSupplier', { name })),
  };
};
