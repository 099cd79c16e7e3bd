import { interpretEInvoice, shortened, type ReadInvoice, type StatedInvoice } from '@countersign/core';
import { msg } from '../../../platform/messages';
import { Unreadable } from '../unreadable';
import { CII, ZUGFERD_1 } from './cii';
import { collect } from './collect';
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

/** A byte order mark and white space may come before the first tag. In UTF-16, every other byte is 0. */
const XML_START = /^(\xef\xbb\xbf|\xff\xfe|\xfe\xff\0)?(\s\0?)*</;

export const isXml = (bytes: Uint8Array) => XML_START.test(Buffer.from(bytes.subarray(0, 1024)).toString('latin1'));

export function readXml(bytes: Uint8Array): ReadInvoice {
  let creditNote = false;
  const stated = collect(bytes, ({ local, uri }, depth) => {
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
