export interface TextRules {
  /** The error for an empty value. Without it the text is optional. */
  requiredMessage?: string;
  /** Longer text stays in its field and gets an error. It is never cut. */
  maxLength: number;
}

export function findTextError(
  text: string,
  { requiredMessage, maxLength }: TextRules,
): string | undefined {
  const { length } = text.trim();
  if (length > maxLength) {
    return `This has ${length.toLocaleString('en-US')} characters. The limit is ${maxLength.toLocaleString('en-US')}.`;
  }
  return length === 0 ? requiredMessage : undefined;
}
