import { serveWebhook } from '../channels/webhook';
import type { Dependencies } from '../runtime/dependencies';
import { handleStatementRequest } from './statement-page';

export function createStatementsEndpoints(getDependencies: () => Dependencies): Record<string, unknown> {
  return { statement: serveWebhook(handleStatementRequest, getDependencies) };
}
