import { timingSafeEqual } from 'node:crypto';

import type { Config } from '../runtime/config';
import { hashToken, signText } from '../runtime/hashing';

/** The name of the HTTPS function that accepts the token. No other function does. */
type LinkPurpose = 'reportDelivery' | 'answerCall' | 'unsubscribe';

/** A reminder, or for `unsubscribe` a contact. */
interface LinkTarget {
  companyId: string;
  id: string;
}

type LinkConfig = Pick<Config, 'functionsUrl' | 'signingKey'>;

export function createLinkToken(config: LinkConfig, purpose: LinkPurpose, { companyId, id }: LinkTarget): string {
  return `${companyId}.${id}.${signText(`${purpose}/${companyId}/${id}`, config.signingKey)}`;
}

export function createSignedUrl(config: LinkConfig, purpose: LinkPurpose, target: LinkTarget): string {
  return `${config.functionsUrl}/${purpose}?token=${createLinkToken(config, purpose, target)}`;
}

/** Returns null unless this deployment signed `token` for `purpose`. */
export function readLinkToken(config: LinkConfig, purpose: LinkPurpose, token: unknown): LinkTarget | null {
  if (typeof token !== 'string') return null;
  const [companyId = '', id = ''] = token.split('.');
  return matchesSecret(token, createLinkToken(config, purpose, { companyId, id })) ? { companyId, id } : null;
}

/** Compares in constant time. */
export function matchesSecret(candidate: unknown, secret: string): boolean {
  return (
    typeof candidate === 'string' && timingSafeEqual(Buffer.from(hashToken(candidate)), Buffer.from(hashToken(secret)))
  );
}
