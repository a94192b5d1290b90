const MIN_SHORT_NAME_LENGTH = 8;

/** Cuts a long name for a greeting, at the first space after `MIN_SHORT_NAME_LENGTH` characters. */
export function getShortName(displayName: string): string {
  const spaceIndex = displayName.indexOf(' ', MIN_SHORT_NAME_LENGTH);
  return spaceIndex === -1 ? displayName : displayName.slice(0, spaceIndex);
}
