import { runExpo } from '@dev/scripts/runExpo';

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

describe('Android manifest', () => {
  const getPermissions = (isRemoved: boolean) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('requests no media, audio or location permission', () => {
    expect(getPermissions(false)).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the permissions that libraries would merge in', () => {
    expect(getPermissions(true)).toEqual([
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('marks the camera as optional', () => {
    expect(manifest['uses-feature']).toEqual([
      { $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } },
      { $: { 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' } },
    ]);
  });

  test('allows backup under the rules that limit it to device transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
  });
});

describe('Info.plist', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  test('explains the camera and the photo library, and nothing else', () => {
    expect([...usageKeys].sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(usageKeys)("%s is the app's own text, not the library's default", (key) => {
    expect(ios.infoPlist[key]).toBe(config.locales.en.ios[key]);
  });

  test.each(usageKeys)('%s has a Japanese translation', (key) => {
    expect(config.locales.ja.ios[key]).toMatch(/\p{Script=Hiragana}/u);
  });

  test('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('home screen name', () => {
  test('is "Sengoku Note" by default on both platforms', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Sengoku Note');
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'app_name' },
      _: 'Sengoku Note',
    });
  });

  test('is "戦国ノート" in Japanese on both platforms', () => {
    expect(config.locales.ja.ios.CFBundleDisplayName).toBe('戦国ノート');
    expect(config.locales.ja.android.app_name).toBe('戦国ノート');
  });
});
