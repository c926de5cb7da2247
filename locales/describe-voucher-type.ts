import { vouchers } from './en/vouchers';
import { i18n } from './i18n';

function isStandardType(voucherType: string): voucherType is keyof typeof vouchers {
  return Object.hasOwn(vouchers, voucherType);
}

export function describeVoucherType(voucherType: string): string {
  return isStandardType(voucherType) ? i18n.t(`vouchers.${voucherType}`) : voucherType;
}
