import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@/domain/settings';

function runJsonCommand(command: string) {
  return JSON.parse(
    execFileSync('npx', ['--no', '--', ...command.split(' '), '--json'], {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    })
  );
}

const config = runJsonCommand('expo config --type introspect');
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

describe('permissions', () => {
  it('declares no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('asks iOS for the camera and the photo library only', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter(key =>
      key.endsWith('UsageDescription')
    );

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("keeps only the network, vibration and legacy storage in the app's manifest", () => {
    const permissions: { $: Record<string, string> }[] =
      manifest['uses-permission'];
    const maxSdkVersions = permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => [$['android:name'], $['android:maxSdkVersion'] ?? null]);

    expect(Object.fromEntries(maxSdkVersions)).toEqual({
      'android.permission.INTERNET': null,
      'android.permission.VIBRATE': null,
      'android.permission.WRITE_EXTERNAL_STORAGE': '28',
    });
  });
});

it.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
  '%s includes only the databases and the settings',
  attribute => {
    const fileName = manifest.application[0].$[attribute].replace('@xml/', '');
    const rules = readFileSync(
      `modules/system-backup/rules/${fileName}.xml`,
      'utf8'
    );

    expect(new Set(rules.match(/<include .*>/g))).toEqual(
      new Set([
        '<include domain="file" path="SQLite" />',
        '<include domain="database" path="RKStorage" />',
      ])
    );
  }
);

it.each([
  ['apple', ['StoreBillingModule', 'SystemBackupAppDelegateSubscriber']],
  ['android', ['app.canoplan.storebilling.StoreBillingModule']],
])('autolinking finds the local modules for %s', (platform, classNames) => {
  const { modules } = runJsonCommand(
    `expo-modules-autolinking resolve --platform ${platform}`
  );

  for (const className of classNames)
    expect(JSON.stringify(modules)).toContain(`"${className}"`);
});

describe('languages', () => {
  it('declares every language to the system', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it.each(LANGUAGES)('has both iOS permission prompts in %s', language => {
    const texts = JSON.parse(readFileSync(config.locales[language], 'utf8'));

    expect(Object.keys(texts.ios)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});
