import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { get as requestOverHttps } from 'node:https';
import { join } from 'node:path';
import { generate as generateCertificate } from 'selfsigned';
import { describe, expect } from 'vitest';
import { createSmtpMailer } from '../../server/mail/smtpMailer.js';
import { createApiAccount } from '../support/apiAccount.js';
import { describeRefusal, test as inMemoryTest } from '../support/fixtures.js';
import { SMALL_JPEG } from '../support/images.js';
import { test } from '../support/processFixtures.js';
import { CLIENT_FIELDS, COMPLETED_SESSION, PRACTITIONER } from '../support/records.js';
import { readDirectoryTree, runBackup } from '../support/serverProcess.js';
import { startMailbox } from '../support/testServer.js';

describe('at rest', () => {
  test('the data directory, a backup and the log hold no readable secret', async ({
    startServer,
    dataDirectory,
    otherDirectory,
  }) => {
    const server = await startServer();
    const api = await createApiAccount(server.url);
    await api.sendReport(await api.createVisit(await api.createClient({ notes: 'Marker note' })));
    await runBackup(dataDirectory, otherDirectory);

    const files = [
      ...(await readDirectoryTree(dataDirectory)),
      ...(await readDirectoryTree(otherDirectory)),
    ];
    const stored = Buffer.concat([
      ...files.map(([, bytes]) => bytes),
      Buffer.from(server.logLines.join()),
    ]);
    const secrets = [
      ...Object.values(PRACTITIONER),
      CLIENT_FIELDS.name,
      CLIENT_FIELDS.email,
      'Marker note',
      'congested',
      api.token,
      SMALL_JPEG.subarray(-40),
    ];
    expect(files.filter(([path]) => path.endsWith('.full'))).toHaveLength(2);
    expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
  });

  test('a wrong key stops the start', async ({ startServer }) => {
    await (await startServer()).stop();
    await expect(startServer({ DATA_KEY: 'f'.repeat(64) })).rejects.toThrow('wrong DATA_KEY');
  });

  inMemoryTest('a photo with a flipped byte is an error', async ({ server, api }) => {
    const photo = await api.createUploadedPhoto(await api.createSession());
    server.getFiles().get(photo.storagePath)[50] ^= 1;
    expect(describeRefusal(await api.sendRequest('GET', `/photos/${photo.id}/file`))).toBe(
      '500 internal',
    );
  });

  inMemoryTest('a row with the content of another is an error', async ({ server, api }) => {
    const [first, second] = [await api.createClient(), await api.createClient()];
    server
      .getDatabase()
      .prepare(
        'UPDATE records SET content = (SELECT content FROM records WHERE id = ?) WHERE id = ?',
      )
      .run(first.id, second.id);
    expect(describeRefusal(await api.sendRequest('GET', `/clients/${second.id}`))).toBe(
      '500 internal',
    );
  });
});

describe('in transit', () => {
  async function writeCertificate(directory) {
    const pems = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    });
    const paths = { certPath: join(directory, 'cert.pem'), keyPath: join(directory, 'key.pem') };
    await writeFile(paths.certPath, pems.cert);
    await writeFile(paths.keyPath, pems.private);
    return { cert: pems.cert, key: pems.private, ...paths };
  }

  test('the server answers over HTTPS', async ({ startServer, otherDirectory }) => {
    const { cert, certPath, keyPath } = await writeCertificate(otherDirectory);
    const { port } = await startServer({ TLS_CERT: certPath, TLS_KEY: keyPath });
    const [response] = await once(
      requestOverHttps(`https://127.0.0.1:${port}/health`, { ca: cert }),
      'response',
    );
    expect(response.resume().statusCode).toBe(200);
  });

  test.for([
    [true, 'sent'],
    [false, 'failed'],
  ])(
    'with SMTP over TLS, trusted=%s gives %s',
    async ([isTrusted, expected], { startServer, otherDirectory, onTestFinished }) => {
      const { cert, key, certPath } = await writeCertificate(otherDirectory);
      const tlsMailbox = await startMailbox({ secure: true, cert, key });
      onTestFinished(tlsMailbox.close);
      const server = await startServer({
        SMTP_URL: `smtps://127.0.0.1:${tlsMailbox.port}`,
        ...(isTrusted && { NODE_EXTRA_CA_CERTS: certPath }),
      });
      const api = await createApiAccount(server.url);

      expect((await api.sendReport(await api.createSession(COMPLETED_SESSION))).body.status).toBe(
        expected,
      );
    },
  );

  test('mail is withheld from a server without STARTTLS when TLS is required', async ({
    mailbox,
  }) => {
    const mailer = createSmtpMailer({
      connection: { host: '127.0.0.1', port: mailbox.port, requireTLS: true },
      from: 'reports@example.com',
    });
    await expect(mailer.sendMail({ to: CLIENT_FIELDS.email, text: 'Private' })).rejects.toThrow(
      'ETLS',
    );
    expect(mailbox.messages).toEqual([]);
  });
});
