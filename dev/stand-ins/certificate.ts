import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { LOOPBACK_HOST } from './loopback.ts';

const DNS_NAME = 2;
const IP_ADDRESS = 7;

/** Writes a self-signed certificate for loopback to a temporary directory. */
export async function createCertificate(commonName = 'localhost') {
  const { cert, private: key } = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [
          { type: DNS_NAME, value: 'localhost' },
          { type: IP_ADDRESS, ip: LOOPBACK_HOST },
        ],
      },
    ],
  });
  const directory = await mkdtemp(join(tmpdir(), 'pora-tls-'));
  const files = { certFile: join(directory, 'cert.pem'), keyFile: join(directory, 'key.pem') };
  await writeFile(files.certFile, cert);
  await writeFile(files.keyFile, key);
  return { ...files, cert, key, deleteFiles: () => rm(directory, { recursive: true }) };
}
