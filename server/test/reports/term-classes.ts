import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';

import { TERM_RANGE } from '../support/term-fixture';

/** Creates functions that name classes by their key in the term fixture. */
export function createClassKeyReaders({ classes }) {
  function getClassKey({ id }) {
    return Object.keys(classes).find((key) => classes[key].id === id);
  }

  async function listClassKeys(member, query) {
    const items = await fetchAllPages((cursor) =>
      member.api.listReportClasses({ query: { ...TERM_RANGE, ...query, cursor, limit: 5 } }),
    );
    return items.map(getClassKey).sort();
  }

  return { getClassKey, listClassKeys };
}
