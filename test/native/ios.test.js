import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {loadImage} from '@napi-rs/canvas';
import plist from 'plist';
import xcode from 'xcode';
import {LOCALES} from '../../core/locales.js';
import {APP, FONTS, readAppFile} from '../support/native.js';

const PNG_COLOUR_TYPE_AT = 25;
const PNG_WITHOUT_ALPHA = 2;

const {name, displayName} = JSON.parse(readAppFile('app.json'));
const readPlist = path => plist.parse(readAppFile(join('ios', path)));
const info = readPlist(`${name}/Info.plist`);
const project = xcode.project(join(APP, `ios/${name}.xcodeproj/project.pbxproj`)).parseSync();

test('the app delegate starts the component that the app registers, under its name', () => {
  assert.ok(readAppFile(`ios/${name}/AppDelegate.swift`).includes(`withModuleName: "${name}"`));
  assert.equal(info.CFBundleDisplayName, displayName);
});

test('a scene shows the window, and React Native starts without one, for background work', () => {
  const {UISceneConfigurations: roles} = info.UIApplicationSceneManifest;
  const [{UISceneDelegateClassName: className}] = roles.UIWindowSceneSessionRoleApplication;
  const classes = readAppFile(`ios/${name}/AppDelegate.swift`).split(/^class /m);
  const sourceOf = wanted => classes.find(source => source.startsWith(`${wanted}:`));
  assert.match(sourceOf(className.replace('$(PRODUCT_MODULE_NAME).', '')), /\.windowScene = /);
  assert.match(sourceOf('AppDelegate'), /\.startReactNative\(/);
});

test('it runs on iPhones and iPads, upright and on either side', () => {
  assert.equal(project.getBuildProperty('TARGETED_DEVICE_FAMILY', 'Release'), '"1,2"');
  for (const key of ['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad']) {
    for (const way of ['Portrait', 'LandscapeLeft', 'LandscapeRight']) {
      assert.ok(info[key].includes(`UIInterfaceOrientation${way}`), `${key}: ${way}`);
    }
  }
});

test('it asks for no private data, tracks nobody and allows no plain HTTP to the internet', () => {
  assert.deepEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    [],
  );
  assert.equal(readPlist(`${name}/PrivacyInfo.xcprivacy`).NSPrivacyTracking, false);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('alerts may be time-sensitive, and background fetch and the wake-up may run', () => {
  for (const build of ['Debug', 'Release']) {
    assert.deepEqual(readPlist(project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', build)), {
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  }
  assert.deepEqual(info.UIBackgroundModes, ['fetch', 'processing']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
    'com.transistorsoft.wake-up',
  ]);
});

test('each font exists, is copied into the app and is declared', () => {
  const copied = project.pbxResourcesBuildPhaseObj().files.map(({comment}) => comment);
  for (const font of FONTS) {
    assert.ok(existsSync(join(APP, 'ios', project.pbxGroupByName('Fonts').path, font)), font);
    assert.ok(copied.includes(`${font} in Resources`), font);
  }
  assert.deepEqual(info.UIAppFonts, FONTS);
});

test('the ten languages are declared', () => {
  assert.deepEqual(
    info.CFBundleLocalizations.map(tag => tag.slice(0, 2)),
    LOCALES,
  );
});

test('the icon is 1024 pixels square and opaque, as the App Store asks', async () => {
  const folder = `ios/${name}/Images.xcassets/AppIcon.appiconset`;
  const [{filename}] = JSON.parse(readAppFile(`${folder}/Contents.json`)).images;
  const png = readFileSync(join(APP, folder, filename));
  const {width, height} = await loadImage(png);
  assert.deepEqual([width, height, png[PNG_COLOUR_TYPE_AT]], [1024, 1024, PNG_WITHOUT_ALPHA]);
});
