import { damaged, quoted } from './DownloadError';
import { readText } from './feedValues';

/** Each item's index by its id. Throws if an id stands twice. */
export function indexIds(
  items: { id: unknown }[],
  path: string,
): Map<string, number> {
  const indexes = new Map<string, number>();
  items.forEach((item, index) => {
    const id = readText(item.id);
    if (indexes.has(id)) {
      throw damaged(`${path}[${index}].id`, `${quoted(id)} is used twice`);
    }
    indexes.set(id, index);
  });
  return indexes;
}
