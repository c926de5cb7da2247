import { PAIRING_CODE_LENGTH, pairingRequestSchema } from '@chukta/core';

import { ConnectorError } from '../connector-error';
import type { ConnectorDependencies } from '../dependencies';
import { redeemPairingCode } from '../server/client';
import { parseServerUrl } from '../server/server-url';
import { loadPairings, replacePairing, savePairings, type Pairing } from '../state/pairings';

export interface PairOptions {
  server?: string;
}

export async function pairDevice(
  code: string,
  options: PairOptions,
  dependencies: ConnectorDependencies,
): Promise<Pairing> {
  const address = options.server ?? dependencies.defaultServerUrl;
  if (!address) throw new ConnectorError('The server address is not set. Pass --server or set CHUKTA_SERVER_URL.');
  const serverUrl = parseServerUrl(address);
  const pairingCode = pairingRequestSchema.shape.pairingCode.safeParse(code).data;
  if (pairingCode?.length !== PAIRING_CODE_LENGTH) {
    throw new ConnectorError(
      `A pairing code has ${PAIRING_CODE_LENGTH} characters. Check it in the app and try again.`,
    );
  }

  // A code works once, so a state file that cannot be read or written must fail before the code is used.
  const pairings = await loadPairings(dependencies.configDirectory);
  await savePairings(dependencies.configDirectory, pairings);

  const response = await redeemPairingCode(serverUrl, pairingCode, dependencies);
  const source = pairings.find(({ companyId }) => companyId === response.companyId)?.source;
  const pairing = { ...response, serverUrl, source };
  await replacePairing(dependencies.configDirectory, pairing.companyId, pairing);
  return pairing;
}
