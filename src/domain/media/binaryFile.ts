/** Random access to a file. Bytes are the characters of a string. */
export interface BinaryFile {
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<string>;
}

export function parseBigEndian(bytes: string): number {
  return [...bytes].reduce(
    (value, byte) => value * 256 + byte.charCodeAt(0),
    0,
  );
}

export function parseLittleEndian(bytes: string): number {
  return parseBigEndian([...bytes].reverse().join(''));
}
