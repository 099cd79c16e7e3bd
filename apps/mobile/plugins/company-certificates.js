const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE = 'network_security_config';

/** Android prefers this file to the debug manifests' `usesCleartextTraffic`, and a debug build must still reach Metro. */
const ALLOWS_PLAIN_HTTP = { main: false, debug: true, debugOptimized: true };

const networkRules = (plainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${plainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

async function writeRules(project) {
  for (const [sourceSet, plainHttp] of Object.entries(ALLOWS_PLAIN_HTTP)) {
    const folder = join(project.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, `${RESOURCE}.xml`), networkRules(plainHttp));
  }
  return project;
}

function nameRules(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
  application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE}`;
  return manifest;
}

/** Has the Android app trust a certificate authority that the company installed on the phone, as its browser does. */
module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
