import { getPushDevicePath, type PushDevice } from '@chukta/core';
import { onlineManager } from '@tanstack/react-query';
import { noop, withTimeout } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import { usePushSettings } from '@/store/push';

import type { UserScope } from './user-scope';

const REMOVAL_TIMEOUT_MS = 3000;

export function savePushDevice(
  { server, userId }: UserScope,
  fields: Omit<PushDevice, 'id' | 'userId' | 'registeredAt'>,
): Promise<void> {
  const id = usePushSettings.getState().deviceId ?? randomUUID();
  usePushSettings.setState({ deviceId: id });
  const device: PushDevice = { ...fields, id, userId, registeredAt: new Date().toISOString() };
  return server.replaceDocument(getPushDevicePath(device), device);
}

/** Never fails, so that it cannot block a sign-out. If the document stays, releasing the token stops its messages. */
export async function removePushDevice({ server, userId }: UserScope): Promise<void> {
  const { deviceId } = usePushSettings.getState();
  if (!deviceId || !onlineManager.isOnline()) return;
  const path = getPushDevicePath({ userId, id: deviceId });
  await withTimeout(() => server.replaceDocument(path, null), REMOVAL_TIMEOUT_MS).catch(noop);
}
