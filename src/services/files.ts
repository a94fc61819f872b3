import { Directory, File, FileMode, Paths } from 'expo-file-system';

export interface FileUploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The position of the first byte to send. */
  offset: number;
  onProgress: (sentByteCount: number) => void;
  signal: AbortSignal;
}

export interface FileUploadResponse {
  status: number;
  body: string;
}

/**
 * Files that survive restarts. Each `path` is relative to the document directory, because iOS
 * moves that directory when it updates or restores the app.
 */
export interface FileService {
  /** Copies a file URI or a base64 data URI to `path`, and returns its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
  /** Returns null if the file does not exist. */
  getUri(path: string): string | null;
  deleteDirectory(path: string): Promise<void>;
  /** Sends the bytes from `offset` to the end in one PUT. Rejects if no response arrives. */
  uploadFile(path: string, request: FileUploadRequest): Promise<FileUploadResponse>;
}

const COPY_BUFFER_BYTES = 2 ** 20;

/** A native upload task sends only whole files, so resuming needs a copy of the unsent bytes. */
async function copyRemainder(source: File, offset: number, destination: File): Promise<void> {
  destination.create();
  const reader = source.open(FileMode.ReadOnly);
  try {
    reader.offset = offset;
    for (let position = offset; position < source.size; position += COPY_BUFFER_BYTES) {
      await destination.write(await reader.readBytes(COPY_BUFFER_BYTES), { append: true });
    }
  } finally {
    reader.close();
  }
}

function putFile(file: File, request: FileUploadRequest): Promise<FileUploadResponse> {
  return file.upload(request.url, {
    httpMethod: 'PUT',
    sessionType: 'background',
    headers: request.headers,
    signal: request.signal,
    onProgress: ({ bytesSent }) => request.onProgress(bytesSent),
  });
}

export const deviceFiles: FileService = {
  async importFile(sourceUri, path) {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    if (sourceUri.startsWith('data:')) {
      file.create();
      await file.write(sourceUri.slice(sourceUri.indexOf(',') + 1), { encoding: 'base64' });
    } else {
      await new File(sourceUri).copy(file);
    }
    return file.size;
  },

  getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    }
  },

  async uploadFile(path, request) {
    const file = new File(Paths.document, path);
    if (request.offset === 0) {
      return putFile(file, request);
    }
    // The name is unique, because an aborted attempt may still be writing its own copy.
    const remainder = new File(file.parentDirectory, `remainder-${Date.now()}`);
    try {
      await copyRemainder(file, request.offset, remainder);
      return await putFile(remainder, request);
    } finally {
      remainder.delete();
    }
  },
};
