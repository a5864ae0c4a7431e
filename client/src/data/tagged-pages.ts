import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import type { Page } from '@lesson-tracker/domain/schemas/common';

import { attachEntityTag, fetchUnlessCached, getEntityTag } from './entity-tags';
import type { RequestOptions } from './server-connection';

/** A list's tag is the JSON of these, so that it is merged and persisted like any other tag. */
interface PageTag {
  entityTag: string | undefined;
  itemCount: number;
  nextCursor: string | null;
}

function splitCachedPages<Item>(cachedItems: Item[] = []): Page<Item>[] {
  const remainingItems = [...cachedItems];
  return (JSON.parse(getEntityTag(cachedItems) ?? '[]') as PageTag[]).map(
    ({ entityTag, itemCount, nextCursor }) =>
      attachEntityTag({ items: remainingItems.splice(0, itemCount), nextCursor }, entityTag),
  );
}

/** Returns the items of every page, and downloads only the pages that differ from those of `cachedItems`. */
export async function fetchChangedPages<Item>(
  cachedItems: Item[] | undefined,
  fetchPage: (cursor: string | undefined, options: RequestOptions) => Promise<Page<Item>>,
): Promise<Item[]> {
  const cachedPages = splitCachedPages(cachedItems);
  const pageTags: PageTag[] = [];
  const items = await fetchAllPages(async (cursor) => {
    const page = await fetchUnlessCached(cachedPages[pageTags.length], (options) =>
      fetchPage(cursor, options),
    );
    pageTags.push({
      entityTag: getEntityTag(page),
      itemCount: page.items.length,
      nextCursor: page.nextCursor,
    });
    return page;
  });
  return attachEntityTag(items, JSON.stringify(pageTags));
}

/** Gives `editedItems` the tags of those pages of `cachedItems` that it has unchanged at the same indexes. */
export function keepPageTags<Item>(cachedItems: Item[], editedItems: Item[]): Item[] {
  const remainingItems = [...editedItems];
  const pageTags = splitCachedPages(cachedItems).map((page): PageTag => {
    const items = remainingItems.splice(0, page.items.length);
    const isUnchanged = page.items.every((item, index) => item === items[index]);
    const entityTag = isUnchanged ? getEntityTag(page) : undefined;
    return { entityTag, itemCount: items.length, nextCursor: page.nextCursor };
  });
  return attachEntityTag(editedItems, JSON.stringify(pageTags));
}
