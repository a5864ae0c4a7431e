import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModalScreen } from '../../ui/modal-screen';
import { QueryView } from '../../ui/states';
import { useClassDetailQuery } from './queries';

interface ClassLoaderProps {
  title: string;
  children: (classDetail: ClassDetail) => ReactNode;
}

/** Loads the class of a `/classes/:id/...` form route, and shows the query's state until it has arrived. */
export function ClassLoader({ title, children }: ClassLoaderProps): ReactNode {
  const query = useClassDetailQuery(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return children(query.data);
  return (
    <ModalScreen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </ModalScreen>
  );
}
