function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

/** Returns up to two initials, or an empty string if no word of `name` starts with a letter. */
export function getInitials(name: string): string {
  const letters = splitWords(name).flatMap((word) => word.match(/^\p{L}/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}
