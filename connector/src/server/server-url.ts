import { ConnectorError } from '../connector-error';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Returns `address` without a trailing slash. Refuses one that would carry the books unencrypted over a network. */
export function parseServerUrl(address: string): string {
  const url = URL.canParse(address) ? new URL(address) : null;
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') {
    throw new ConnectorError(`"${address}" is not a server address. Give one that starts with https://.`);
  }
  if (url.protocol === 'http:' && !LOOPBACK_HOST_PATTERN.test(url.hostname)) {
    throw new ConnectorError(`${address} is not encrypted and not on this computer. Use its https:// address.`);
  }
  return url.origin + url.pathname.replace(/\/$/, '');
}
