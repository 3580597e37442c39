import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../projectDirectory';

// Android needs these files inside its source set. The Xcode project references the originals.
const ASSET_COPIES = [
  {
    extension: '.ttf',
    source: 'assets/fonts',
    target: 'android/app/src/main/assets/fonts',
  },
  {
    extension: '.wav',
    source: 'assets/sounds',
    target: 'android/app/src/main/res/raw',
  },
  // The server is deployed without the app's directories, and prints the icon on reports.
  { extension: '.png', source: 'assets/brand', target: 'server/assets' },
];

export function checkAssetCopies(): void {
  for (const { extension, source, target } of ASSET_COPIES) {
    const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, source)).filter(
      name => name.endsWith(extension),
    );
    for (const fileName of fileNames) {
      const sourcePath = path.join(PROJECT_DIRECTORY, source, fileName);
      const targetPath = path.join(PROJECT_DIRECTORY, target, fileName);
      if (
        !existsSync(targetPath) ||
        !readFileSync(targetPath).equals(readFileSync(sourcePath))
      ) {
        throw new Error(
          `${target}/${fileName} is not a copy of ${source}/${fileName}`,
        );
      }
    }
  }
}
