import { randomUUID } from 'node:crypto';

import { getPushDevicePath, type PushDevice } from '@chukta/core';
import { expect } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@/dev/addresses';
import { createServer } from '@/services/firebase/server';

import { getButton, getRelativeDate, getText, syncOverdueInvoice, test, type Owner } from '../support/browser-fixtures';
import { buildSyncPayment } from '../support/sync-builders';

/** Signs in and writes a device document as the phone app does. Returns its token. */
async function registerPhone({ client, email }: Owner): Promise<string> {
  const app = initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID }, email);
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore);

  await client.callFunction('requestCode', { email });
  const { token } = await client.callFunction('verifyCode', { identifier: email, code: await client.readCode(email) });
  const { user } = await signInWithCustomToken(auth, token);

  const device: PushDevice = {
    id: 'phone',
    userId: user.uid,
    platform: 'android',
    token: randomUUID(),
    language: 'en',
    mutedKinds: [],
    registeredAt: new Date().toISOString(),
  };
  await createServer({ auth, firestore, functions: getFunctions(app) }).replaceDocument(
    getPushDevicePath(device),
    device,
  );
  await deleteApp(app);
  return device.token;
}

test('a synced receipt is pushed to the phone and listed under the bell', async ({ page, owner }) => {
  const pushToken = await registerPhone(owner);
  await syncOverdueInvoice(owner);

  await owner.sendRecords({ payments: [buildSyncPayment({ date: getRelativeDate(0), amount: 2000 })] });

  await expect.poll(() => owner.client.listMessages(pushToken)).toMatchObject([{ channel: 'Push' }]);
  await getButton(page, 'Notifications, new ones waiting').click();
  await getButton(page, /^₹2,000 received, Kaveri Hardware/).click();
  await expect(page).toHaveURL(/\/payments\/\w+/);
  await expect(getText(page, 'INV-1')).toBeVisible();
});
