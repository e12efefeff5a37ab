function startsSurrogatePair(code: number): boolean {
  return code >= 0xd800 && code <= 0xdbff;
}

/** Never cuts inside a surrogate pair: half of one cannot be stored as UTF-8. */
export function cutIntoChunks(text: string, size: number): string[] {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    const splitsPair = startsSurrogatePair(text.charCodeAt(start + size - 1));
    const end = start + size + (splitsPair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
