import { interpretEInvoice, shortened, type ReadInvoice, type StatedInvoice } from '@countersign/core';
import { msg } from '../../../platform/messages';
import { Unreadable } from '../unreadable';
import { CII, ZUGFERD_1 } from './cii';
import { collect, type XmlRules } from './collect';
import { pathTree } from './path-table';
import { UBL } from './ubl';

const OASIS = 'urn:oasis:names:specification:ubl:schema:xsd';
const UNECE = 'urn:un:unece:uncefact:data:standard';

const SYNTAXES = [
  { root: 'Invoice', namespace: `${OASIS}:Invoice-2`, tree: pathTree(UBL) },
  { root: 'CreditNote', namespace: `${OASIS}:CreditNote-2`, tree: pathTree(UBL), creditNote: true },
  { root: 'CrossIndustryInvoice', namespace: `${UNECE}:CrossIndustryInvoice:100`, tree: pathTree(CII) },
  { root: 'CrossIndustryDocument', namespace: 'urn:ferd:CrossIndustryDocument:invoice:1p0', tree: pathTree(ZUGFERD_1) },
  // The draft of ZUGFeRD 1.
  { root: 'Invoice', namespace: `${UNECE}:CBFBUY:5`, tree: pathTree(ZUGFERD_1) },
];

const PEPPOL_ENVELOPE = 'StandardBusinessDocument';

const INVOICE_RULES: XmlRules = {
  // More lines than a valid invoice of 25 MB can hold.
  maxRecords: 150_000,
  problems: {
    damaged: (line) => msg('invoiceFile.xml.damaged', { line }),
    encoding: (encoding) => msg('invoiceFile.xml.encoding', { encoding }),
    doctype: () => msg('invoiceFile.xml.doctype'),
    tooDeep: (max) => msg('invoiceFile.xml.tooDeep', { max }),
    tooManyEntries: (max) => msg('invoiceFile.xml.tooManyEntries', { max }),
  },
};

export function readXml(bytes: Uint8Array): ReadInvoice {
  let creditNote = false;
  const stated = collect(bytes, INVOICE_RULES, ({ local, uri }, depth) => {
    const syntax = SYNTAXES.find(({ root, namespace }) => root === local && namespace === uri);
    if (!syntax && depth === 0 && local !== PEPPOL_ENVELOPE)
      throw new Unreadable(msg('invoiceFile.xml.noInvoice', { root: shortened(local, 60) }));
    creditNote = syntax?.creditNote ?? false;
    return depth <= 1 ? syntax?.tree : undefined;
  }) as StatedInvoice | undefined;
  if (!stated) throw new Unreadable(msg('invoiceFile.xml.emptyEnvelope'));

  const read = interpretEInvoice(stated, { creditNote });
  if ((read.total ?? read.payable) === null) throw new Unreadable(msg('invoiceFile.xml.noTotal'));
  return read;
}
