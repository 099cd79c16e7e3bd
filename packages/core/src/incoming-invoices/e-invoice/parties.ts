import type { PostalAddress } from '../../model/supplier';
import type { ReadInvoice } from '../read-invoice';
import type { StatedInvoice, StatedParty } from './stated-invoice';
import { distinctBy, nameOf } from './values';

type StatedId = StatedParty['taxIds'][number];
type Identifier = ReadInvoice['sellerIdentifiers'][number];

const NOBODY: StatedParty = { streets: [], taxIds: [], otherIds: [] };

const isVat = ({ scheme = '' }: StatedId) => /^VAT?$/i.test(scheme);

const vatNumberOf = ({ taxIds }: StatedParty) => nameOf(taxIds.find((each) => each.id && isVat(each))?.id);

function identifiersOf({ taxIds, registerId, otherIds }: StatedParty): Identifier[] {
  const ofKind = (kind: Identifier['kind'], ids: StatedId[]) =>
    ids.flatMap(({ id }) => nameOf(id) ?? []).map((id) => ({ kind, id }));
  const national = taxIds.filter((each) => !isVat(each));
  // UBL keeps the creditor's identifier for direct debits among the others.
  const others = otherIds.filter(({ scheme }) => scheme !== 'SEPA');
  const all = [...ofKind('tax', national), ...ofKind('register', [{ id: registerId }]), ...ofKind('other', others)];
  return distinctBy(all, ({ id }) => id);
}

function addressOf({ streets, postcode, town, country }: StatedParty): PostalAddress | null {
  const address = {
    street: nameOf(streets.flatMap(({ text }) => text ?? []).join(', ')) ?? '',
    postcode: nameOf(postcode) ?? '',
    town: nameOf(town) ?? '',
    country: nameOf(country) ?? '',
  };
  return Object.values(address).some(Boolean) ? address : null;
}

export function partiesOf({ sellers: [seller = NOBODY], buyers: [buyer = NOBODY] }: StatedInvoice) {
  return {
    sellerName: nameOf(seller.name ?? seller.tradingName),
    sellerTradingName: nameOf(seller.tradingName),
    sellerTaxNumber: vatNumberOf(seller),
    sellerIdentifiers: identifiersOf(seller),
    sellerAddress: addressOf(seller),
    sellerEmail: nameOf(seller.email),
    buyerName: nameOf(buyer.name ?? buyer.tradingName),
    buyerTaxNumber: vatNumberOf(buyer),
    buyerAddress: addressOf(buyer),
  };
}
