import { deviceFiles } from './files';

const mockContents = new Map<string, Buffer>();
const mockPaths = { document: 'file:///container-1' };
const mockUpload = jest.fn();
const mockRead = jest.fn((bytes: Buffer) => bytes);

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    listUris() {
      return [...mockContents.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create() {}
    delete() {
      if (!this.exists) {
        throw new Error(`uri=${this.uri} does not exist.`);
      }
      this.listUris().forEach((uri) => mockContents.delete(uri));
    }
  }

  class File extends Entry {
    get content() {
      return mockContents.get(this.uri);
    }
    get size() {
      return this.content.length;
    }
    get parentDirectory() {
      return new Entry(this.uri.replace(/\/[^/]+$/, ''));
    }
    create() {
      mockContents.set(this.uri, Buffer.alloc(0));
    }
    async copy(destination) {
      mockContents.set(destination.uri, this.content);
    }
    async write(data, { append, encoding }) {
      const bytes = Buffer.from(data, encoding);
      mockContents.set(this.uri, append ? Buffer.concat([this.content, bytes]) : bytes);
    }
    open() {
      const { content } = this;
      return {
        offset: 0,
        close() {},
        async readBytes(length) {
          this.offset += length;
          return mockRead(content.subarray(this.offset - length, this.offset));
        },
      };
    }
    upload(url, options) {
      return mockUpload(this.content, url, options);
    }
  }

  return {
    File,
    Directory: Entry,
    FileMode: {},
    get Paths() {
      return mockPaths;
    },
  };
});

const PATH = 'uploads/media-1/video.mp4';
const VIDEO = Buffer.alloc(2_500_000, '0123456');
const REQUEST = {
  url: 'https://pinpost.example.com/media/media-1',
  headers: { Authorization: 'Bearer test-token' },
  offset: 0,
  onProgress: jest.fn(),
  signal: new AbortController().signal,
};

beforeEach(async () => {
  mockPaths.document = 'file:///container-1';
  mockUpload.mockResolvedValue({ status: 200, body: '{}' });
  mockContents.clear();
  mockContents.set(`file:///container-1/${PATH}`, VIDEO);
});

test('importFile copies a cached file into the document directory', async () => {
  mockContents.set('file:///cache/picked.jpg', Buffer.from('photo'));
  expect(await deviceFiles.importFile('file:///cache/picked.jpg', 'photo.jpg')).toBe(5);
  expect(deviceFiles.getUri('photo.jpg')).toBe('file:///container-1/photo.jpg');
});

test('importFile decodes a data URI', async () => {
  await deviceFiles.importFile('data:image/png;base64,ZHJhd2luZw==', 'drawing.png');
  expect(String(mockContents.get('file:///container-1/drawing.png'))).toBe('drawing');
});

test('getUri follows a moved container', () => {
  mockPaths.document = 'file:///container-2';
  mockContents.set(`file:///container-2/${PATH}`, VIDEO);
  expect(deviceFiles.getUri(PATH)).toBe(`file:///container-2/${PATH}`);
});

test('deleteDirectory is idempotent', async () => {
  await deviceFiles.deleteDirectory('uploads');
  await deviceFiles.deleteDirectory('uploads');
  expect(deviceFiles.getUri(PATH)).toBeNull();
});

test('uploadFile passes a whole file to a background task without reading it', async () => {
  await deviceFiles.uploadFile(PATH, REQUEST);
  const [, url, options] = mockUpload.mock.lastCall;
  expect(url).toBe(REQUEST.url);
  expect(options).toMatchObject({
    httpMethod: 'PUT',
    sessionType: 'background',
    headers: REQUEST.headers,
  });
  expect(mockRead).not.toHaveBeenCalled();
});

test('uploadFile sends the bytes from the offset, and reads 1 MiB at a time', async () => {
  await deviceFiles.uploadFile(PATH, { ...REQUEST, offset: 100 });
  const [body] = mockUpload.mock.lastCall;
  expect(body.equals(VIDEO.subarray(100))).toBe(true);
  expect(Math.max(...mockRead.mock.calls.map(([bytes]) => bytes.length))).toBe(2 ** 20);
});

test('uploadFile deletes its temporary copy after a failure', async () => {
  mockUpload.mockRejectedValue(new Error('The connection was lost.'));
  await expect(deviceFiles.uploadFile(PATH, { ...REQUEST, offset: 100 })).rejects.toThrow('lost');
  expect([...mockContents.keys()]).toEqual([`file:///container-1/${PATH}`]);
});
