import { expect, test } from 'vitest';

import { NotModifiedError } from './errors';
import { fetchChangedPages, keepPageTags } from './tagged-pages';

const PAGE_SIZE = 2;

/** Fetches the letters of `text` in pages, and returns them with the pages that were downloaded. */
async function fetchLetters(text, cachedItems = undefined) {
  const downloadedPages = [];
  const items = await fetchChangedPages(
    cachedItems,
    async (cursor = '', { cachedEntityTag, onEntityTag }) => {
      const laterItems = [...text].filter((letter) => letter > cursor);
      const pageItems = laterItems.slice(0, PAGE_SIZE);
      const page = { items: pageItems, nextCursor: laterItems.length > PAGE_SIZE ? pageItems.at(-1) : null };
      if (cachedEntityTag === JSON.stringify(page)) throw new NotModifiedError();
      onEntityTag(JSON.stringify(page));
      downloadedPages.push(pageItems.join(''));
      return page;
    },
  );
  return { items, downloadedPages };
}

test.each([
  ['bcdfg', []],
  ['bcefg', ['ef']],
  ['abcdfg', ['ab', 'cd', 'fg']],
  ['bcdf', ['df']],
  ['bcdfghi', ['gh', 'i']],
])('refetching the list bcdfg as %s downloads the pages %j', async (text, downloadedPages) => {
  const { items: cachedItems } = await fetchLetters('bcdfg');
  expect(await fetchLetters(text, cachedItems)).toEqual({ items: [...text], downloadedPages });
});

test.each([
  ['bcefg', 'bcefg', ['ef']],
  ['bcefg', 'bcdfg', ['df']],
  ['bcfg', 'bcdfg', ['df', 'g']],
  ['bcdfgh', 'bcdfg', []],
])(
  'the list bcdfg, edited to %s and refetched as %s, downloads the pages %j',
  async (editedText, text, downloadedPages) => {
    const editedItems = keepPageTags((await fetchLetters('bcdfg')).items, [...editedText]);
    expect(await fetchLetters(text, editedItems)).toEqual({ items: [...text], downloadedPages });
  },
);
