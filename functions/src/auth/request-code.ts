import { definePublicCallable } from '../runtime/callable';
import { deliverCode, requireSmsProfile } from './deliver-code';
import { issueCode } from './one-time-code';

export const requestCode = definePublicCallable('requestCode', async (request, context) => {
  if ('phone' in request) requireSmsProfile(context.config);

  const identifier = 'phone' in request ? request.phone : request.email;
  await deliverCode(context, identifier, await issueCode(context, identifier));
  return {};
});
