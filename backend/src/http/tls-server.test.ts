import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect } from 'node:tls';
import { createCertificate } from '@pora/dev/stand-ins/certificate';
import { createHttpTransport } from '@pora/frontend/services/api/http-api';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../logger.ts';
import { createTlsServer } from './tls-server.ts';

async function createTestCertificate(commonName) {
  const certificate = await createCertificate(commonName);
  onTestFinished(certificate.deleteFiles);
  return certificate;
}

async function startTlsServer() {
  const certificate = await createTestCertificate('original');
  const logLines = [];
  const server = createTlsServer(
    certificate,
    createLogger('info', { write: (line) => logLines.push(line) }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { certificate, logLines, port: server.address().port };
}

async function readCommonName(port, options) {
  const socket = connect({ host: '127.0.0.1', port, ...options });
  await once(socket, 'secureConnect');
  const { CN } = socket.getPeerCertificate().subject;
  socket.destroy();
  return CN;
}

test('accepts TLS 1.2', async () => {
  const { port, certificate } = await startTlsServer();
  expect(await readCommonName(port, { ca: certificate.cert, maxVersion: 'TLSv1.2' })).toBe(
    'original',
  );
});

test('refuses TLS 1.1', async () => {
  const { port, certificate } = await startTlsServer();
  const options = {
    ca: certificate.cert,
    minVersion: 'TLSv1.1',
    maxVersion: 'TLSv1.1',
    ciphers: 'DEFAULT@SECLEVEL=0',
  };
  await expect(readCommonName(port, options)).rejects.toMatchObject({
    code: 'ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION',
  });
});

test("the app's client refuses an untrusted certificate", async () => {
  const { port } = await startTlsServer();
  const sendRequest = createHttpTransport(`https://127.0.0.1:${port}`, null, { proxy: false });
  await expect(sendRequest('getHealth', {})).rejects.toMatchObject({
    cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
  });
});

test('loads a renewed certificate without a restart', async () => {
  const { port, certificate } = await startTlsServer();
  const renewed = await createTestCertificate('renewed');
  await writeFile(certificate.certFile, renewed.cert);
  await writeFile(certificate.keyFile, renewed.key);
  await expect
    .poll(() => readCommonName(port, { ca: [certificate.cert, renewed.cert] }))
    .toBe('renewed');
});

test('keeps its certificate while only one of the two files is renewed', async () => {
  const { port, certificate, logLines } = await startTlsServer();
  await writeFile(certificate.certFile, (await createTestCertificate('renewed')).cert);
  await expect.poll(() => logLines.join()).toContain('not a matching pair');
  expect(await readCommonName(port, { ca: certificate.cert })).toBe('original');
});
