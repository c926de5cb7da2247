// Stands in for react-native-keychain under Jest.

export const keychainItems = new Map<string, string>();

export const ACCESSIBLE = {};

export async function getGenericPassword({ service }: { service: string }) {
  return keychainItems.has(service) && { password: keychainItems.get(service) };
}

export async function setGenericPassword(_username: string, password: string, { service }: { service: string }) {
  keychainItems.set(service, password);
}

export async function resetGenericPassword({ service }: { service: string }) {
  keychainItems.delete(service);
}
