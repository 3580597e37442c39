import path from 'node:path';
import { PROJECT_DIRECTORY } from '../projectDirectory';

export const CATEGORY_DIRECTORY = path.join(__dirname, 'categories');
export const SPRITE_DIRECTORY = path.join(__dirname, 'sprites');
export const CAST_PATH = path.join(__dirname, 'cast.yaml');
export const PALETTE_PATH = path.join(__dirname, 'palette.yaml');
export const ILLUSTRATIONS_PATH = path.join(__dirname, 'illustrations.yaml');
export const RESPELLINGS_PATH = path.join(__dirname, 'respellings.yaml');
export const MANIFEST_PATH = path.join(__dirname, 'manifest.json');
export const MEDIA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/catalog');
export const ILLUSTRATION_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'assets/illustrations',
);
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/catalog');
