import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen';
import { EmptyState, QueryView } from '../../ui/states';
import { formatClassName, formatClassTime } from '../classes/format';
import { useClassDetailQuery } from '../classes/queries';
import { FileViewer } from '../files/file-viewer';

export function PlanVersionScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; version: string }>();
  const query = useClassDetailQuery(params.id);
  const planVersion = query.data?.planVersions.find(({ version }) => String(version) === params.version);
  return (
    <Screen
      title={planVersion ? `Plan, version ${planVersion.version}` : 'Plan'}
      subtitle={query.data && `${formatClassName(query.data)} · ${formatClassTime(query.data)}`}
      isScrollable={false}
    >
      <QueryView query={query}>
        {() =>
          planVersion ? (
            <FileViewer files={planVersion.files} />
          ) : (
            <EmptyState
              icon="file-outline"
              title="This plan has no such version."
              hint="Go back to the class to see its versions."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
