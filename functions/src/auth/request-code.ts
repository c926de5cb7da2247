import { definePublicCallable } from '../runtime/callable';
import { deliverCode, requireSmsProfile } from './deliver-code';

export const requestCode = definePublicCallable('requestCode', async (request, context) => {
  if ('phone' in request) requireSmsProfile(context.config);

  const identifier = 'phone' in request ? request.phone : request.email;
  await deliverCode(context, identifier, 'sign-in');
  return {};
});
