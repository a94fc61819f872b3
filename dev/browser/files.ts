import type { FileService, FileUploadRequest, FileUploadResponse } from '@/services/files';

interface StoredFile {
  blob: Blob;
  uri: string;
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function putBlob(blob: Blob, request: FileUploadRequest): Promise<FileUploadResponse> {
  return new Promise((resolve, reject) => {
    request.signal.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open('PUT', request.url);
    Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({ loaded }) => request.onProgress(loaded);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = xhr.onabort = () => reject(new Error(`PUT ${request.url} received no response.`));
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(blob);
  });
}

/** Stores files in the origin private file system, with each encoded path as one file name. */
export async function loadBrowserFiles(): Promise<FileService> {
  const root = await navigator.storage.getDirectory();
  const filesByPath = new Map<string, StoredFile>();

  async function loadFile(name: string): Promise<void> {
    const blob = await (await root.getFileHandle(name)).getFile();
    filesByPath.set(decodeURIComponent(name), { blob, uri: URL.createObjectURL(blob) });
  }

  for await (const name of root.keys()) {
    await loadFile(name);
  }

  return {
    async importFile(sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob();
      const handle = await root.getFileHandle(encodeURIComponent(path), { create: true });
      await blob.stream().pipeTo(await handle.createWritable());
      await loadFile(handle.name);
      return blob.size;
    },

    getUri: (path) => filesByPath.get(path)?.uri ?? null,

    async deleteDirectory(directoryPath) {
      for (const path of filesByPath.keys()) {
        if (path.startsWith(`${directoryPath}/`)) {
          filesByPath.delete(path);
          await root.removeEntry(encodeURIComponent(path));
        }
      }
    },

    async uploadFile(path, request) {
      const file = filesByPath.get(path);
      if (!file) {
        throw new Error(`path=${path} does not exist.`);
      }
      return putBlob(file.blob.slice(request.offset), request);
    },
  };
}
