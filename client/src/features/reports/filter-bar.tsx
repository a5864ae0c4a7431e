import type { ReportFilter } from '@lesson-tracker/domain/schemas/reports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '../../data/session-context';
import { FilterButton } from '../../ui/choices';
import { layout } from '../../ui/theme';
import { useSuggestionsQuery } from '../classes/suggestions-query';
import { useStaffQuery } from '../schools/queries';
import { RangePicker } from './range-picker';

const ALL_OPTION = { value: '', label: 'All' };

function TeacherFilter({ teacherId = '' }: { teacherId?: string }): ReactNode {
  const staff = useStaffQuery().data ?? [];
  return (
    <FilterButton
      label="Teacher"
      options={[ALL_OPTION, ...staff.map(({ id, displayName }) => ({ value: id, label: displayName }))]}
      value={teacherId}
      onChange={(value) => router.setParams({ teacherId: value || undefined })}
    />
  );
}

function SubjectFilter({ subject }: { subject?: string }): ReactNode {
  const subjects = new Set((useSuggestionsQuery().data?.subjects ?? []).concat(subject ?? []));
  return (
    <FilterButton
      label="Subject"
      options={[ALL_OPTION, ...[...subjects].map((name) => ({ value: name, label: name }))]}
      value={subject ?? ''}
      onChange={(value) => router.setParams({ subject: value || undefined })}
    />
  );
}

/** Edits the URL parameters that `useReportFilter` reads. */
export function ReportFilterBar({ filter }: { filter: ReportFilter }): ReactNode {
  const { role } = useMember();
  return (
    <View style={layout.wrappingRow}>
      <RangePicker range={filter} />
      <View style={[layout.row, styles.filters]}>
        {role === 'admin' && <TeacherFilter teacherId={filter.teacherId} />}
        <SubjectFilter subject={filter.subject} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ filters: { maxWidth: '100%' } });
