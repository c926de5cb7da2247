import { DomainError, MAX_IMPORT_BYTE_COUNT, type UploadedFile } from '@chukta/core';
import { fromByteArray } from 'base64-js';
import { sumBy } from 'es-toolkit';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** Opens the system's file picker. Returns null when the user cancels. */
export async function pickImportFiles(): Promise<UploadedFile[] | null> {
  // No type filter: file managers and chat apps give CSV and Excel files many different media types.
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  if (!assets || assets.length === 0) return null;

  try {
    const byteCount = sumBy(assets, ({ size = 0 }) => size);
    if (byteCount > MAX_IMPORT_BYTE_COUNT) {
      throw new DomainError('import-too-large', `the picked files have ${byteCount} bytes`);
    }
    return await Promise.all(assets.map(async (asset) => ({ name: asset.name, base64: await readBase64(asset) })));
  } finally {
    // A phone's picker leaves an unencrypted copy in the app's cache.
    if (Platform.OS !== 'web') for (const { uri } of assets) new File(uri).delete();
  }
}

/** Only a browser's asset has a `file`. */
async function readBase64({ file, uri }: DocumentPickerAsset): Promise<string> {
  return file ? fromByteArray(new Uint8Array(await file.arrayBuffer())) : new File(uri).base64();
}
