import Head from 'expo-router/head';
import type { ReactNode } from 'react';

/** Sets the title of the browser's tab while its screen is focused. */
export function DocumentTitle({ title }: { title: string }): ReactNode {
  return (
    <Head>
      <title>{`${title} · Lesson Tracker`}</title>
    </Head>
  );
}
