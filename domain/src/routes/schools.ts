import * as z from 'zod';

import { tokenResponseSchema } from '../schemas/auth';
import { createPageSchema, pageQuerySchema } from '../schemas/common';
import {
  assignableRoleSchema,
  createdSchoolSchema,
  createSchoolBodySchema,
  joinSchoolBodySchema,
  memberDetailSchema,
  memberParamsSchema,
  memberSchema,
  profileChangesSchema,
  schoolDetailsSchema,
  schoolSchema,
  staffProfileSchema,
} from '../schemas/schools';
import type { RouteTable } from './route';

export const schoolRoutes = {
  createSchool: {
    method: 'POST',
    path: '/api/schools',
    access: 'user',
    summary: 'Create a school and become its administrator',
    body: createSchoolBodySchema,
    response: createdSchoolSchema,
  },
  joinSchool: {
    method: 'POST',
    path: '/api/members',
    access: 'user',
    summary: 'Join a school by its code',
    body: joinSchoolBodySchema,
    response: tokenResponseSchema,
  },
  getSchool: {
    method: 'GET',
    path: '/api/school',
    access: 'member',
    summary: 'Get the school; only an administrator receives its join code',
    response: schoolSchema,
  },
  updateSchool: {
    method: 'PUT',
    path: '/api/school',
    access: 'admin',
    summary: "Set the school's name and time zone",
    body: schoolDetailsSchema,
  },
  regenerateJoinCode: {
    method: 'POST',
    path: '/api/school/join-code',
    access: 'admin',
    summary: 'Replace the join code',
    response: z.object({ joinCode: z.string() }),
  },
  listTimeZones: {
    method: 'GET',
    path: '/api/time-zones',
    access: 'admin',
    summary: 'List the IANA time zone names',
    response: createPageSchema(z.string()),
  },
  listMembers: {
    method: 'GET',
    path: '/api/members',
    access: 'admin',
    summary: 'List members by name, including pending administrators',
    query: pageQuerySchema,
    response: createPageSchema(memberSchema),
  },
  getMember: {
    method: 'GET',
    path: '/api/members/:userId',
    access: 'admin',
    summary: 'Get a member and the count of their future classes',
    params: memberParamsSchema,
    response: memberDetailSchema,
  },
  setMemberRole: {
    method: 'PUT',
    path: '/api/members/:userId/role',
    access: 'admin',
    summary: "Change a member's role, or approve an administrator request",
    params: memberParamsSchema,
    body: z.object({ role: assignableRoleSchema }),
  },
  rejectAdminRequest: {
    method: 'POST',
    path: '/api/members/:userId/reject',
    access: 'admin',
    summary: 'Reject an administrator request that is still pending',
    params: memberParamsSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/api/members/:userId',
    access: 'admin',
    summary: 'Remove a member; their classes and files stay with the school',
    params: memberParamsSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/api/me/member',
    access: 'user',
    summary: "Change the member's own name or notification toggle",
    body: profileChangesSchema,
  },
  leaveSchool: {
    method: 'DELETE',
    path: '/api/me/member',
    access: 'user',
    summary: 'Leave the school or withdraw an administrator request; without a school it does nothing',
  },
  listStaff: {
    method: 'GET',
    path: '/api/staff',
    access: 'admin',
    summary: 'List staff profiles by name, including those without an account',
    query: pageQuerySchema,
    response: createPageSchema(staffProfileSchema),
  },
} as const satisfies RouteTable;
