import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';
import { formatClassName, formatClassTime } from '../classes/format';
import { useClassDetailQuery } from '../classes/queries';
import { EvidenceGallery } from './gallery';

export function PhotosScreen(): ReactNode {
  const query = useClassDetailQuery(useLocalSearchParams<{ id: string }>().id);
  const subtitle = query.data && `${formatClassName(query.data)} · ${formatClassTime(query.data)}`;
  return (
    <Screen title="Evidence" subtitle={subtitle} isScrollable={false}>
      <QueryView query={query}>{(classDetail) => <EvidenceGallery classDetail={classDetail} />}</QueryView>
    </Screen>
  );
}
