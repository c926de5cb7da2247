import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import { z } from 'zod';

export const emailSchema = z
  .string('email-invalid')
  .trim()
  .toLowerCase()
  .max(254, 'email-invalid')
  .pipe(z.email('email-invalid'));

export const mobileSchema = z.e164('mobile-invalid');

/** Returns a number typed as people do (`098765-43210`) in E.164 form, or null when it is not a valid number. */
export function normalizeMobile(text: string, defaultCountry: CountryCode = 'IN'): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Groups an E.164 number's digits for reading: `+91 98765 43210`. */
export function formatMobile(mobile: string): string {
  return parsePhoneNumberFromString(mobile)?.formatInternational() ?? mobile;
}

/** Reads a form's mobile number field into E.164. */
export const typedMobileSchema = z
  .string()
  .transform((text) => normalizeMobile(text) ?? '')
  .pipe(mobileSchema);
