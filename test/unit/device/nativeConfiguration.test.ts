/** Asserts on the native projects that `expo prebuild` generates in a temporary directory. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { THEME_COLORS } from '@/src/constants/theme';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins', 'src/constants'];
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Brimlog/Info.plist';
const XCODE_PROJECT = 'ios/Brimlog.xcodeproj/project.pbxproj';

let projectDirectory;

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function getPermissions(manifestPath) {
  const elements = readGeneratedFile(manifestPath).match(/<uses-permission [^>]+>/g);
  const getName = (element) => element.match(/android\.permission\.(\w+)/)[1];
  const isRemoval = (element) => element.includes('tools:node="remove"');
  return {
    requested: elements.filter((element) => !isRemoval(element)).map(getName),
    removed: elements.filter(isRemoval).map(getName),
  };
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'brimlog-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  const modulesDirectory = path.join(REPOSITORY_ROOT, 'node_modules');
  symlinkSync(modulesDirectory, path.join(projectDirectory, 'node_modules'), 'junction');
  const cliPath = path.join(modulesDirectory, 'expo/bin/cli');
  const templatePath = path.join(modulesDirectory, 'expo/template.tgz');
  execFileSync(
    process.execPath,
    [cliPath, 'prebuild', '--no-install', '--template', templatePath],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('a release build has no network permission', () => {
    expect(getPermissions(RELEASE_MANIFEST).removed).toEqual(['INTERNET', 'ACCESS_NETWORK_STATE']);
  });

  test('a debug build keeps INTERNET to reach Metro', () => {
    expect(getPermissions(MAIN_MANIFEST).requested).toContain('INTERNET');
  });

  test('cloud backup is off', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('%s is removed', (permission) => {
    expect(getPermissions(MAIN_MANIFEST).removed).toContain(permission);
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('the %s theme has the primary colour as its accent', (scheme, directory) => {
    expect(readGeneratedFile(`${RESOURCE_DIRECTORY}/values/styles.xml`)).toContain(
      '<item name="colorAccent">@color/colorAccent</item>',
    );
    expect(readGeneratedFile(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`)).toContain(
      `<color name="colorAccent">${THEME_COLORS[scheme].primary}</color>`,
    );
  });
});

describe('iOS', () => {
  test('the camera and the photo library are the only permissions', () => {
    const usageKeys = readGeneratedFile(INFO_PLIST).match(/NS\w+UsageDescription/g);

    expect(usageKeys).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('a release build moves the debug information of the bytecode to a source map', () => {
    expect(readGeneratedFile(XCODE_PROJECT)).toContain(
      'SOURCEMAP_FILE = "$(DERIVED_FILE_DIR)/main.jsbundle.map";',
    );
  });
});
