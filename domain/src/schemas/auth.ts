import * as z from 'zod';

import { createTextSchema, idSchema } from './common';
import { roleSchema } from './schools';

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 1024;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

export const emailSchema = createTextSchema('E-mail', 1, MAX_EMAIL_LENGTH)
  .toLowerCase()
  // The lower case of İ is two characters.
  .max(MAX_EMAIL_LENGTH, `E-mail can have up to ${MAX_EMAIL_LENGTH} characters.`)
  .regex(/^[^\s@,;<>"]+@[^\s@,;<>"]+\.[^\s@,;<>"]+$/, 'Enter a valid e-mail address.');

const passwordSchema = z
  .string('Password is required.')
  .max(MAX_PASSWORD_LENGTH, `Password can have up to ${MAX_PASSWORD_LENGTH} characters.`);

const currentPasswordSchema = passwordSchema.min(1, 'Password is required.');

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const signUpBodySchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInBodySchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export type Credentials = z.infer<typeof signInBodySchema>;

export const resetRequestBodySchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: createTextSchema('Code', 1, 64).regex(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `The code has ${RESET_CODE_LENGTH} digits.`,
  ),
  password: newPasswordSchema,
});

export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const deleteAccountBodySchema = z.object({ password: currentPasswordSchema });

export const tokenResponseSchema = z.object({ token: z.string() });

export const accountSchema = z.object({
  userId: idSchema,
  email: z.string(),
  member: z
    .object({
      staffId: idSchema,
      schoolId: idSchema,
      role: roleSchema,
      displayName: z.string(),
      notify: z.boolean(),
      schoolName: z.string(),
      /** An administrator who has classes also gets the teacher's screens. */
      hasClasses: z.boolean(),
    })
    .nullable(),
});

export type Account = z.infer<typeof accountSchema>;
