import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { downloadFiles } from './downloadFiles';

const CONTENT = 'hello\n';
const FILE = {
  remoteName: 'remote.tflite',
  localName: 'plant.tflite',
  // From `echo hello | git hash-object --stdin`.
  blobHash: 'ce013625030ba8dba906f756967f9e9ca394464a',
};

describe('downloadFiles', () => {
  const handleRequest = jest.fn();
  const server = createServer(handleRequest);
  let outputDirectory;

  function downloadFile(timeoutMs = 60_000) {
    const baseUrl = `http://127.0.0.1:${server.address().port}`;
    return downloadFiles([FILE], { baseUrl, outputDirectory, timeoutMs });
  }

  const getOutputPath = () => join(outputDirectory, FILE.localName);

  beforeAll(
    () => new Promise((resolve) => server.listen(0, '127.0.0.1', resolve)),
  );

  beforeEach(() => {
    outputDirectory = mkdtempSync(join(tmpdir(), 'models-'));
    handleRequest
      .mockReset()
      .mockImplementation((request, response) =>
        response.end(request.url === '/remote.tflite' ? CONTENT : ''),
      );
  });

  afterEach(() => rmSync(outputDirectory, { recursive: true }));

  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });

  it('writes a verified file under its local name', async () => {
    await downloadFile();

    expect(readdirSync(outputDirectory)).toEqual(['plant.tflite']);
    expect(readFileSync(getOutputPath(), 'utf8')).toBe(CONTENT);
  });

  it('makes no request for an intact file', async () => {
    writeFileSync(getOutputPath(), CONTENT);

    await downloadFile();

    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('replaces a damaged file', async () => {
    writeFileSync(getOutputPath(), 'hel');

    await downloadFile();

    expect(readFileSync(getOutputPath(), 'utf8')).toBe(CONTENT);
  });

  it.each([
    [
      'other content',
      (response) => response.end('<html>Sign in</html>'),
      `must be ${FILE.blobHash}`,
    ],
    [
      'an HTTP error',
      (response) => response.writeHead(404).end(),
      'HTTP status 404',
    ],
    [
      'a dropped connection',
      (response) => response.write('hel', () => response.destroy()),
      'remote.tflite failed',
    ],
  ])(
    'rejects %s and leaves no file',
    async (_description, respond, expectedMessage) => {
      handleRequest.mockImplementation((_request, response) =>
        respond(response),
      );

      await expect(downloadFile()).rejects.toThrow(expectedMessage);

      expect(readdirSync(outputDirectory)).toEqual([]);
    },
  );

  it('rejects when the server does not answer', async () => {
    handleRequest.mockImplementation(() => undefined);

    await expect(downloadFile(50)).rejects.toThrow(/timeout/i);
  });
});
