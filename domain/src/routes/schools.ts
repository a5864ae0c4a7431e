import { tokenResponseSchema } from '../schemas/auth';
import { createPageSchema, pageQuerySchema } from '../schemas/common';
import {
  createdSchoolSchema,
  createSchoolBodySchema,
  joinSchoolBodySchema,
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
  listStaff: {
    method: 'GET',
    path: '/api/staff',
    access: 'admin',
    summary: 'List staff profiles by name, including those without an account',
    query: pageQuerySchema,
    response: createPageSchema(staffProfileSchema),
  },
} as const satisfies RouteTable;
