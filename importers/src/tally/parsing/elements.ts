/** Every element that is read. `parseXml` discards the other leaf elements, which are most of a file. */
export const ELEMENT_NAMES = [
  ...(['ENVELOPE', 'RESPONSE', 'HEADER', 'STATUS', 'LINEERROR', 'BODY', 'DATA', 'COLLECTION'] as const),
  ...(['IMPORTDATA', 'REQUESTDATA', 'TALLYMESSAGE', 'COMPANY', 'GROUP', 'LEDGER', 'VOUCHERTYPE', 'VOUCHER'] as const),
  ...(['NAME', 'NAME.LIST', 'RESERVEDNAME', 'PARENT', 'GUID', 'ALTERID', 'COMPANYNUMBER', 'BOOKSFROM'] as const),
  ...(['CURRENCYNAME', 'OPENINGBALANCE', 'CLOSINGBALANCE', 'EMAIL', 'EMAILCC', 'LEDGERMOBILE', 'LEDGERPHONE'] as const),
  ...(['LEDGERCOUNTRYISDCODE', 'CONTACTDETAILS.LIST', 'PHONENUMBER', 'COUNTRYISDCODE'] as const),
  ...(['DATE', 'VOUCHERTYPENAME', 'VOUCHERNUMBER', 'PARTYLEDGERNAME', 'REFERENCE', 'NARRATION'] as const),
  ...(['ALTVCHID', 'ALTMSTID'] as const),
  ...(['ISCANCELLED', 'ISOPTIONAL', 'ISDELETED', 'ISPOSTDATED'] as const),
  ...(['ALLLEDGERENTRIES.LIST', 'LEDGERENTRIES.LIST', 'LEDGERNAME', 'AMOUNT'] as const),
  ...(['BILLALLOCATIONS.LIST', 'BILLTYPE', 'BILLDATE', 'BILLCREDITPERIOD'] as const),
  ...(['BANKALLOCATIONS.LIST', 'INSTRUMENTNUMBER', 'BILLFIXED', 'BILLREF', 'BILLPARTY', 'BILLCL', 'BILLDUE'] as const),
];
export type ElementName = (typeof ELEMENT_NAMES)[number];

type AttributeName = 'NAME' | 'RESERVEDNAME' | 'REMOTEID' | 'VCHTYPE' | 'ACTION' | 'JD';

export interface XmlElement {
  name: string;
  attributes: Partial<Record<AttributeName, string>>;
  /** Without surrounding white space. */
  text: string;
  children: XmlElement[];
}

export function findChild(parent: XmlElement, name: ElementName): XmlElement | undefined {
  return parent.children.find((child) => child.name === name);
}

/** Returns every element at `path` below `parent`. */
export function listElements(parent: XmlElement, ...path: ElementName[]): XmlElement[] {
  return path.reduce(
    (elements, name) => elements.flatMap(({ children }) => children.filter((child) => child.name === name)),
    [parent],
  );
}

/** Returns the text of the child `name`; empty when it is absent. */
export function getText(parent: XmlElement, name: ElementName): string {
  return findChild(parent, name)?.text ?? '';
}

export function getAttribute(element: XmlElement | undefined, name: AttributeName): string {
  return element?.attributes[name]?.trim() ?? '';
}

export function hasFlag(parent: XmlElement, name: ElementName): boolean {
  return getText(parent, name).toLowerCase() === 'yes';
}
