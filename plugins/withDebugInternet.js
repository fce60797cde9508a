const { withDangerousMod } = require('expo/config-plugins');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const INTERNET =
  '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>';

/** The main manifest removes INTERNET. A debug manifest outranks it, and needs it to reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      for (const variant of ['debug', 'debugOptimized']) {
        const path = join(
          modConfig.modRequest.platformProjectRoot,
          `app/src/${variant}/AndroidManifest.xml`,
        );
        const manifest = existsSync(path) ? readFileSync(path, 'utf8') : INTERNET;
        if (!manifest.includes(INTERNET))
          writeFileSync(path, manifest.replace('<application', `${INTERNET}\n    $&`));
      }
      return modConfig;
    },
  ]);
