import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Generates the native projects from Expo's bundled template, in a copy of the configuration.

const CONFIGURATION_PATHS = ['app.config.js', 'package.json', 'plugins', 'assets/icons'];
let projectDirectory;

const readProjectFile = (filePath) =>
  readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readProjectFile('ios/Fennlet/Info.plist');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function readBackupRules(sectionName) {
  const [, resourceName] = readManifest().match(/dataExtractionRules="@(.+?)"/);
  const rules = readProjectFile(`android/app/src/main/res/${resourceName}.xml`);
  const [section] = rules.match(new RegExp(`<${sectionName}>.*</${sectionName}>`));
  return listMatches(section, /<include (.+?) \/>/g);
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'fennlet-prebuild-'));
  for (const sourcePath of CONFIGURATION_PATHS) {
    cpSync(sourcePath, path.join(projectDirectory, sourcePath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  const templatePath = path.resolve('node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    ['dev/expo.cjs', 'prebuild', projectDirectory, '--no-install', '--template', templatePath],
    { stdio: 'pipe' },
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('requests only the permissions in use', () => {
    const permissions = listMatches(
      readManifest(),
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
    );
    expect(permissions).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('declares a foreground service for playback only', () => {
    expect(listMatches(readManifest(), /foregroundServiceType="(\w+)"/g)).toEqual([
      'mediaPlayback',
    ]);
  });

  test('does not mirror the layout for a right-to-left language', () => {
    expect(readManifest()).toContain('android:supportsRtl="false"');
  });

  test('raises the AsyncStorage size limit', () => {
    expect(readProjectFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=256',
    );
  });

  test('puts only the database in a cloud backup', () => {
    expect(readBackupRules('cloud-backup')).toEqual(['domain="database" path="."']);
  });

  test('adds photos to a device transfer', () => {
    expect(readBackupRules('device-transfer')).toEqual([
      'domain="database" path="."',
      'domain="file" path="photos"',
    ]);
  });
});

describe('iOS', () => {
  test('explains each permission in use', () => {
    expect(
      listMatches(readInfoPlist(), /<key>NS(\w+)UsageDescription<\/key><string>Fennlet/g),
    ).toEqual(['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd']);
  });

  test('has audio as its only background mode', () => {
    expect(readInfoPlist()).toContain(
      '<key>UIBackgroundModes</key><array><string>audio</string></array>',
    );
  });

  test('includes AsyncStorage in backups', () => {
    expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
  });

  test('has no push entitlement', () => {
    expect(readProjectFile('ios/Fennlet/Fennlet.entitlements')).not.toContain('aps-environment');
  });
});
