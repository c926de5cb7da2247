import type { Dependencies } from '../runtime/dependencies';
import { serveJson } from '../runtime/transport';
import { ingestBatch } from './ingest-batch';
import { redeemPairingCode } from './redeem-pairing-code';
import { reportConnectorProblem } from './report-problem';
import { unpairDevice } from './unpair';

export function createConnectorEndpoints(getDependencies: () => Dependencies): Record<string, unknown> {
  return {
    redeemPairingCode: serveJson(redeemPairingCode, getDependencies),
    ingestBatch: serveJson(ingestBatch, getDependencies),
    reportConnectorProblem: serveJson(reportConnectorProblem, getDependencies),
    unpairDevice: serveJson(unpairDevice, getDependencies),
  };
}
