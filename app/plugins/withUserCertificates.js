const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'network_security_config';

// This file overrides the manifest's word on plain HTTP, which a debug build needs to reach its bundler.
const PLAIN_HTTP = { main: false, debug: true };

const policy = (plainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${plainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

function writePolicies(config) {
  for (const [sourceSet, plainHttp] of Object.entries(PLAIN_HTTP)) {
    const folder = join(config.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, `${NAME}.xml`), policy(plainHttp));
  }
  return config;
}

function namePolicy(config) {
  AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$['android:networkSecurityConfig'] =
    `@xml/${NAME}`;
  return config;
}

/** Makes Android trust the certificate authorities that have been installed on the phone, as iOS does. */
module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writePolicies]), namePolicy);
