import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** A file name holds 255 bytes, and a character takes up to 4. */
const MAX_NAME_LENGTH = 60;
/** Safari reads a download's URL after the click has returned. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

interface SharedFile {
  /** Any text, without the extension. Characters that a file name cannot hold are replaced. */
  name: string;
  extension: keyof typeof FILE_TYPES;
  /** Text is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export async function shareFile(file: SharedFile): Promise<void> {
  if (Platform.OS === 'web') downloadFile(file);
  else await shareAsync(writeCacheFile(file).uri, FILE_TYPES[file.extension]);
}

/** The receiving app may read a file after the share sheet has closed, so it is kept until the next share or sign-out. */
export function deleteSharedFiles(): void {
  if (Platform.OS === 'web') return;
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function getFileName({ name, extension }: SharedFile): string {
  const characters = [...name.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ')];
  return `${characters.slice(0, MAX_NAME_LENGTH).join('').trim()}.${extension}`;
}

function writeCacheFile(file: SharedFile): File {
  deleteSharedFiles();
  const directory = getShareDirectory();
  directory.create();
  const cacheFile = new File(directory, getFileName(file));
  cacheFile.create();
  cacheFile.write(file.content);
  return cacheFile;
}

function downloadFile(file: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([file.content], { type: FILE_TYPES[file.extension].mimeType }));
  link.download = getFileName(file);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}
