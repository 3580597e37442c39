import { rmSync } from 'node:fs';
import { checkAssetCopies } from './assetCopies';
import { checkReleaseBundle } from './bundle';
import { OUTPUT_DIRECTORY, type Platform } from './commands';
import { checkAutolinking, checkCodegen } from './libraries';

const PLATFORMS: Platform[] = ['android', 'ios'];

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAssetCopies();
checkAutolinking(PLATFORMS);
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
