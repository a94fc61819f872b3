import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface RemotePdf {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** Statements and identity documents, which must not stay on the device. */
export interface DocumentService {
  /** Downloads `pdf` and opens the share sheet. Rejects if the download fails. */
  sharePdf(pdf: RemotePdf): Promise<void>;
  deleteDownloads(): void;
  /** Returns the local file at `uri` in the form that `fetch` accepts in FormData. */
  openFile(uri: string): Promise<Blob>;
  deleteFile(uri: string): void;
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'documents');
}

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const deviceDocuments: DocumentService = {
  async sharePdf({ url, headers, fileName }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      idempotent: true,
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    // The file is not deleted here: on Android, the receiving app may read it later.
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  deleteDownloads: () => deleteIfExists(getDownloadDirectory()),
  // expo/fetch rejects React Native's `{ uri }` form parts.
  openFile: async (uri) => new File(uri),
  deleteFile: (uri) => deleteIfExists(new File(uri)),
};
