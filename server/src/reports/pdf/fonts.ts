import { createRequire } from 'node:module';
import { type Font, openSync } from 'fontkit';

export type FontWeight = '400Regular' | '600SemiBold';

export interface FontFamily {
  packageName: string;
  filePrefix: string;
  /** PDFKit reverses the text that it draws in this family. */
  isRightToLeft?: boolean;
}

const LEXEND = { packageName: 'lexend', filePrefix: 'Lexend' };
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
const pathsBySpecifier = new Map<string, string>();
const codePointsByFamily = new Map<FontFamily, Set<number>>();

export function getFontPath(family: FontFamily, weight: FontWeight): string {
  const specifier = `@expo-google-fonts/${family.packageName}/${weight}/${family.filePrefix}_${weight}.ttf`;
  const fontPath =
    pathsBySpecifier.get(specifier) ?? require.resolve(specifier);
  pathsBySpecifier.set(specifier, fontPath);
  return fontPath;
}

function getCodePoints(family: FontFamily): Set<number> {
  const codePoints =
    codePointsByFamily.get(family) ??
    new Set((openSync(getFontPath(family, '400Regular')) as Font).characterSet);
  codePointsByFamily.set(family, codePoints);
  return codePoints;
}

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
