import type { Dependencies } from '../runtime/dependencies';
import { answerCall } from './answer-call';
import { reportDelivery, reportWhatsapp } from './delivery-reports';
import { unsubscribe } from './unsubscribe';
import { serveWebhook } from './webhook';

export function createChannelsEndpoints(getDependencies: () => Dependencies): Record<string, unknown> {
  return {
    answerCall: serveWebhook(answerCall, getDependencies),
    reportDelivery: serveWebhook(reportDelivery, getDependencies),
    reportWhatsapp: serveWebhook(reportWhatsapp, getDependencies),
    unsubscribe: serveWebhook(unsubscribe, getDependencies),
  };
}
