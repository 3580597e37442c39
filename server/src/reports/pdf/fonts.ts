import { createRequire } from 'node:module';
import { memoize } from 'es-toolkit';
import { type Font, openSync } from 'fontkit';

export interface FontFamily {
  packageName: string;
  filePrefix: string;
  /** PDFKit reverses the text that it draws in this family. */
  isRightToLeft?: boolean;
}

export const LEXEND = { packageName: 'lexend', filePrefix: 'Lexend' };
/** Covers Greek, Cyrillic, Devanagari and the replacement character. */
export const NOTO_SANS = { packageName: 'noto-sans', filePrefix: 'NotoSans' };

/** In order of preference. */
const FONT_FAMILIES: FontFamily[] = [
  LEXEND,
  NOTO_SANS,
  {
    packageName: 'noto-sans-arabic',
    filePrefix: 'NotoSansArabic',
    isRightToLeft: true,
  },
  {
    packageName: 'noto-sans-hebrew',
    filePrefix: 'NotoSansHebrew',
    isRightToLeft: true,
  },
  { packageName: 'noto-sans-thai', filePrefix: 'NotoSansThai' },
  { packageName: 'noto-emoji', filePrefix: 'NotoEmoji' },
  { packageName: 'noto-sans-sc', filePrefix: 'NotoSansSC' },
  { packageName: 'noto-sans-kr', filePrefix: 'NotoSansKR' },
];

const require = createRequire(import.meta.url);

function resolveFontPath(family: FontFamily, weight: string): string {
  return require.resolve(
    `@expo-google-fonts/${family.packageName}/${weight}/${family.filePrefix}_${weight}.ttf`,
  );
}

export const getFontPaths = memoize((family: FontFamily) => ({
  regular: resolveFontPath(family, '400Regular'),
  bold: resolveFontPath(family, '600SemiBold'),
}));

const getCodePoints = memoize(
  (family: FontFamily) =>
    new Set((openSync(getFontPaths(family).regular) as Font).characterSet),
);

/** Returns the first family that has every visible character of `grapheme`. */
export function findFontFamily(grapheme: string): FontFamily | undefined {
  const characters = [
    ...grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, ''),
  ];
  return FONT_FAMILIES.find(family =>
    characters.every(character =>
      getCodePoints(family).has(character.codePointAt(0) ?? 0),
    ),
  );
}
