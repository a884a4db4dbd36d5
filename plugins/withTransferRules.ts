import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// The `file` domain is the documents folder, with the database and the photos. Naming only that leaves out
// the install token, which is in `sharedpref`. Android never copies caches.
const RULES = {
  // Android 12 and later. Cloud backup stops for good at 25 MB, and would later restore a stale copy.
  transfer_rules: `<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>`,
  // Android 11 and earlier.
  transfer_rules_legacy: `<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, rules] of Object.entries(RULES)) {
        await writeFile(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      return project;
    },
  ]);

/** Lets Android's phone-to-phone transfer carry the user's work. iOS carries the documents folder unasked. */
const withTransferRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    application.$['android:dataExtractionRules'] = '@xml/transfer_rules';
    application.$['android:fullBackupContent'] = '@xml/transfer_rules_legacy';
    return project;
  });

export default withTransferRules;
