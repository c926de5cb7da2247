import { ImportError } from '../../import-error';
import { parseReportBills, type ReportBill } from './bills';
import { findChild, listElements, type ElementName, type XmlElement } from './elements';
import {
  getMasterName,
  parseCategory,
  parseCompany,
  parseLedgers,
  type TallyCategory,
  type TallyCompany,
  type TallyLedger,
} from './masters';
import { parseVoucher, type TallyVoucher } from './vouchers';
import { createUnknownFormatError, parseXml } from './xml';

const CLOSED_COMPANY_PATTERN = /^Could not set 'SVCurrentCompany' to '(.*)'/i;

export interface TallyDocument {
  companies: TallyCompany[];
  groups: TallyCategory[];
  voucherTypes: TallyCategory[];
  ledgers: TallyLedger[];
  vouchers: TallyVoucher[];
  reportBills: ReportBill[];
}

/** Reads one HTTP reply or exported file. Throws an ImportError for an error reply and for incomplete XML. */
export function parseTallyDocument(bytes: Uint8Array): TallyDocument {
  const root = parseXml(bytes);
  assertNoTallyError(root);

  const containers = [
    ...listElements(root, 'BODY', 'DATA', 'COLLECTION'),
    ...listElements(root, 'BODY', 'DATA', 'TALLYMESSAGE'),
    ...listElements(root, 'BODY', 'IMPORTDATA', 'REQUESTDATA', 'TALLYMESSAGE'),
  ];
  const isOtherReport = root.children.length > 0 && !findChild(root, 'BODY') && !findChild(root, 'BILLFIXED');
  if (isOtherReport) throw createUnknownFormatError();

  const listRows = (name: ElementName): XmlElement[] => containers.flatMap((parent) => listElements(parent, name));
  // A file export ends with a nameless COMPANY that holds no company's fields.
  const listMasters = (name: ElementName): XmlElement[] => listRows(name).filter(getMasterName);
  return {
    companies: listMasters('COMPANY').map(parseCompany),
    groups: listMasters('GROUP').map(parseCategory),
    voucherTypes: listMasters('VOUCHERTYPE').map(parseCategory),
    ledgers: parseLedgers(listMasters('LEDGER'), listElements(root, 'BODY', 'IMPORTDATA').length > 0),
    vouchers: listRows('VOUCHER').map(parseVoucher),
    reportBills: parseReportBills(root),
  };
}

function assertNoTallyError(root: XmlElement): void {
  const [lineError] = [...listElements(root, 'BODY', 'DATA', 'LINEERROR'), ...listElements(root, 'LINEERROR')];
  const [status] = listElements(root, 'HEADER', 'STATUS');
  if (!lineError && root.name === 'ENVELOPE' && status?.text !== '0') return;

  const cause = lineError?.text || root.text || 'no cause given';
  const companyName = CLOSED_COMPANY_PATTERN.exec(cause)?.[1];
  if (companyName !== undefined) {
    throw new ImportError('company-not-open', `Company not open: "${companyName}". Open it in Tally and try again.`);
  }
  throw new ImportError('tally-error', `Tally answered with a message and no data (${cause}). Export it again.`);
}
