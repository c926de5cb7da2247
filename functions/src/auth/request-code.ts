import { DomainError } from '@chukta/core';
import { warn } from 'firebase-functions/logger';

import { DeliveryError } from '../reminders/delivery-error';
import { definePublicCallable } from '../runtime/callable';
import { buildCodeEmail } from './code-email';
import { issueCode } from './one-time-code';

export const requestCode = definePublicCallable('requestCode', async (request, context) => {
  if ('phone' in request) throw new DomainError('mobile-sign-in-unavailable', 'the SMS channel is not configured');

  const code = await issueCode(context, request.email);
  try {
    await context.mailer.sendEmail(await buildCodeEmail(request.email, code));
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    warn('A sign-in code was not delivered.', { reason: error.reason });
    throw new DomainError('code-not-delivered', `delivery failed with reason ${error.reason}`);
  }
  return {};
});
