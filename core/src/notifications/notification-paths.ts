import type { PushDevice } from '../entities/device';
import type { CompanyNotification } from '../entities/notification';
import { getCompanyPath, getUserPath, type CollectionPath, type DocumentPath } from '../storage/paths';

export function getNotificationsPath(companyId: string): CollectionPath<CompanyNotification> {
  return `${getCompanyPath(companyId)}/notifications`;
}

export function getNotificationPath(companyId: string, notificationId: string): DocumentPath<CompanyNotification> {
  return `${getNotificationsPath(companyId)}/${notificationId}`;
}

export function getPushDevicesPath(userId: string): CollectionPath<PushDevice> {
  return `${getUserPath(userId)}/devices`;
}

export function getPushDevicePath({ userId, id }: Pick<PushDevice, 'userId' | 'id'>): DocumentPath<PushDevice> {
  return `${getPushDevicesPath(userId)}/${id}`;
}
