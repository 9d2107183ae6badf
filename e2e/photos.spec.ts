import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { jwtDecode } from 'jwt-decode';
import type { AppDriver } from './support/appDriver';
import { SERVER_ENVIRONMENT } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  createGeotaggedJpeg,
  pickPhoto,
  readJpegSize,
  readStoredFiles,
} from './support/photoFiles';

async function createGrowWithPhoto(app: AppDriver): Promise<void> {
  await app.createFirstGrow('Tent');
  await app.pressControl('Photos', 'tab');
  await pickPhoto(app, await createGeotaggedJpeg(app.page));
  await app.pressControl('Save entry');
  await expect(app.getControl(/^Photo from/)).toBeVisible();
}

test('a geotagged photo is stored upright without metadata, and is not uploaded', async ({
  app,
  page,
}) => {
  const requestPaths: string[] = [];
  page.on('request', request =>
    requestPaths.push(new URL(request.url()).pathname)
  );
  await app.startTrial();

  await createGrowWithPhoto(app);

  const files = await readStoredFiles(page);
  expect(files.map(readJpegSize)).toEqual([
    { width: 1536, height: 2048 },
    { width: 360, height: 480 },
  ]);
  expect(files.map(file => file.includes('Exif\0\0'))).toEqual([false, false]);
  expect(
    requestPaths.filter(pathname => pathname.startsWith('/photos/'))
  ).toEqual([]);
});

test('a photo added offline is uploaded on reconnect and deleted with the account', async ({
  app,
  page,
}) => {
  await app.startTrial();
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^Photo storage/);
  await app.pressControl(/^Private cloud/, 'radio');
  await app.runDevAction('Go offline');
  await app.pressControl('Grows', 'tab');
  await createGrowWithPhoto(app);
  await app.pressControl('Back');
  await app.pressControl('Settings', 'tab');
  await expect(app.getText('1 photo to upload')).toBeVisible();

  const [upload] = await Promise.all([
    page.waitForRequest(request => request.method() === 'PUT'),
    app.runDevAction('Go online'),
  ]);
  await expect(app.getText('1 photo in the cloud')).toBeVisible();
  const accountId = jwtDecode(upload.headers()['authorization']!).sub!;
  const serverPath = path.join(
    SERVER_ENVIRONMENT.PHOTO_DIRECTORY,
    accountId,
    `${path.basename(upload.url())}.jpg`
  );
  expect(readFileSync(serverPath)).toEqual((await readStoredFiles(page))[0]);

  await app.pressControl(/^Delete account/);
  await app.pressControl('Delete everything');
  await expect
    .poll(() => existsSync(serverPath), { timeout: 120_000 })
    .toBe(false);
  await expect.poll(() => readStoredFiles(page)).toEqual([]);
});
