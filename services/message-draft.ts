import { DomainError, getDraftUrl, type PhoneDraft } from '@chukta/core';
import { Linking, Platform } from 'react-native';

/** Opens WhatsApp or the SMS app with `draft` filled in. On the web, expo-linking would replace the app's own tab. */
export async function openMessageDraft(draft: PhoneDraft): Promise<void> {
  try {
    await Linking.openURL(getDraftUrl(draft, Platform.OS));
  } catch {
    // The platform's error quotes the URL, whose statement link must not reach a crash report.
    throw new DomainError('messaging-app-unavailable', `no app opens a draft for channel ${draft.channel}`);
  }
}
