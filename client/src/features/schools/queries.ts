import type { Page } from '@lesson-tracker/domain/schemas/common';
import type { Member, MemberDetail, School, StaffProfile } from '@lesson-tracker/domain/schemas/schools';
import type { UseQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '../../data/mutations';
import { useAllItemsQuery, useApiQuery } from '../../data/queries';

export function useSchoolQuery(): UseQueryResult<School> {
  return useApiQuery('school', 'getSchool', {});
}

export function useTimeZonesQuery(): UseQueryResult<Page<string>> {
  return useApiQuery('school', 'listTimeZones', {});
}

export function useStaffQuery(): UseQueryResult<StaffProfile[]> {
  return useAllItemsQuery('members', 'listStaff', { query: {} });
}

export function useMembersQuery(): UseQueryResult<Member[]> {
  return useAllItemsQuery('members', 'listMembers', { query: {} });
}

/** Its topic is `classes`, since it is used for the count of future classes. */
export function useMemberDetailQuery(userId: string): UseQueryResult<MemberDetail> {
  return useApiQuery('classes', 'getMember', { params: { userId } });
}

export function useCreateSchoolMutation(): ApiMutation<'createSchool'> {
  return useApiMutation('createSchool', { topics: [] });
}

export function useJoinSchoolMutation(): ApiMutation<'joinSchool'> {
  return useApiMutation('joinSchool', { topics: [] });
}

export function useUpdateSchoolMutation(): ApiMutation<'updateSchool'> {
  return useApiMutation('updateSchool', {
    topics: ['school', 'classes'],
    successMessage: 'School details saved',
  });
}

export function useRegenerateJoinCodeMutation(): ApiMutation<'regenerateJoinCode'> {
  return useApiMutation('regenerateJoinCode', { topics: ['school'], successMessage: 'New join code ready' });
}

export function useSetMemberRoleMutation(): ApiMutation<'setMemberRole'> {
  return useApiMutation('setMemberRole', { topics: ['members', 'classes'], successMessage: 'Role saved' });
}

export function useRejectAdminRequestMutation(): ApiMutation<'rejectAdminRequest'> {
  return useApiMutation('rejectAdminRequest', { topics: ['members'], successMessage: 'Request rejected' });
}

export function useRemoveMemberMutation(): ApiMutation<'removeMember'> {
  return useApiMutation('removeMember', { topics: ['members', 'classes'], successMessage: 'Member removed' });
}

export function useUpdateProfileMutation(): ApiMutation<'updateProfile'> {
  return useApiMutation('updateProfile', { topics: ['members', 'classes'] });
}

export function useLeaveSchoolMutation(): ApiMutation<'leaveSchool'> {
  return useApiMutation('leaveSchool', { topics: [] });
}
