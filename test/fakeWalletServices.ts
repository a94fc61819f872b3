export function createFakeHostedPages() {
  return {
    getReturnUrl: () => 'pinpost://hosted-page-return',
    openPage: jest.fn(async () => {}),
  };
}

export function createFakeDocuments() {
  return {
    sharePdf: jest.fn(async () => {}),
    deleteDownloads: jest.fn(),
    openFile: jest.fn(async () => new Blob(['photo'], { type: 'image/jpeg' })),
    deleteFile: jest.fn(),
  };
}
