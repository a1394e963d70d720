import { cp } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RULES = 'no_transfer';

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, `plugins/${RULES}.xml`),
        path.join(platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
      );
      return mod;
    },
  ]);

/** Since Android 12, `allowBackup: false` still lets a new phone copy customers' names and the outbox from the old. */
export const withNoTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });
