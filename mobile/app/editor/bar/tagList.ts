export function isSameTag(a: string, b: string): boolean {
  return a.trim().toLowerCase() === b.trim().toLowerCase();
}

/** Appends each of newTags, trimmed, unless it is blank or already present. */
export function appendTags(tags: string[], newTags: string[]): string[] {
  const result = [...tags];
  for (const newTag of newTags.map((tag) => tag.trim())) {
    if (newTag !== '' && !result.some((tag) => isSameTag(tag, newTag))) {
      result.push(newTag);
    }
  }
  return result;
}
