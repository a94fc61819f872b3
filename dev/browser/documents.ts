import type { DocumentService } from '@/services/documents';

/** Saves a PDF through the browser's downloads instead of a share sheet. */
export const browserDocuments: DocumentService = {
  async sharePdf({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}.`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // The app keeps no copy of a browser download.
  deleteDownloads() {},
  openFile: async (uri) => (await fetch(uri)).blob(),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};
