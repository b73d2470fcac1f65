import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ServerClock } from '../../../server/src/ServerClock';
import { BUNDLE_ID, ISSUER_ID, startAppStore } from './appStore';
import { createCertificateChain } from './certificateChain';
import { PACKAGE_NAME, SERVICE_ACCOUNT_EMAIL, startGooglePlay } from './googlePlay';

function exportPem(key: KeyObject): string {
  return key.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Starts the stand-ins of both stores. `environment` holds the server settings that reach them. */
export async function startStores(clock: ServerClock = { getTime: Date.now }) {
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const chain = await createCertificateChain();
  const appStoreOptions = { chain, apiPublicKey: appleKeys.publicKey, clock };
  const appStore = await startAppStore({ ...appStoreOptions, environment: 'Production' });
  const appStoreSandbox = await startAppStore({ ...appStoreOptions, environment: 'Sandbox' });
  const googlePlay = await startGooglePlay(googleKeys.publicKey, clock);

  const keyDirectory = await mkdtemp(path.join(tmpdir(), 'sunpace-stores-'));
  async function writeKeyFile(fileName: string, content: string | Buffer) {
    const filePath = path.join(keyDirectory, fileName);
    await writeFile(filePath, content);
    return filePath;
  }
  const serviceAccount = JSON.stringify({
    client_email: SERVICE_ACCOUNT_EMAIL,
    private_key: exportPem(googleKeys.privateKey),
    token_uri: `${googlePlay.url}/token`,
  });

  const environment = {
    APP_STORE_BUNDLE_ID: BUNDLE_ID,
    APP_STORE_APP_ID: '1234567890',
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: 'TESTKEY001',
    APP_STORE_KEY_FILE: await writeKeyFile('key.p8', exportPem(appleKeys.privateKey)),
    APP_STORE_ROOT_CERTIFICATE_FILES: await writeKeyFile('root.cer', chain.rootCertificate),
    APP_STORE_API_URL: appStore.url,
    APP_STORE_SANDBOX_API_URL: appStoreSandbox.url,
    GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: await writeKeyFile('service-account.json', serviceAccount),
    GOOGLE_PLAY_API_URL: googlePlay.url,
  };

  async function close() {
    await Promise.all([appStore.close(), appStoreSandbox.close(), googlePlay.close()]);
    await rm(keyDirectory, { recursive: true });
  }

  return { appStore, appStoreSandbox, googlePlay, chain, environment, close };
}
