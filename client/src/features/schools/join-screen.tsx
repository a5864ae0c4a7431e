import {
  type AssignableRole,
  createSchoolBodySchema,
  joinSchoolBodySchema,
  timeZoneSchema,
} from '@lesson-tracker/domain/schemas/schools';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import * as z from 'zod';

import { useSession } from '../../data/session-context';
import { type Option, RadioGroup, SegmentedControl } from '../../ui/choices';
import { FieldFrame } from '../../ui/form/field-frame';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { SecondaryText } from '../../ui/text';
import { EntryScreen } from '../auth/entry-screen';
import { SubmitSection } from '../auth/fields';
import { OpenInAppButton } from '../auth/server-links';
import { DisplayNameField } from './display-name-field';
import { formatTimeZone } from './format';
import { ProfileLink } from './profile-link';
import { useCreateSchoolMutation, useJoinSchoolMutation } from './queries';

const formSchema = z.discriminatedUnion('mode', [
  joinSchoolBodySchema.extend({ mode: z.literal('join') }),
  createSchoolBodySchema.extend({ mode: z.literal('create') }),
]);

const MODE_OPTIONS: Option[] = [
  { value: 'join', label: 'I have a code' },
  { value: 'create', label: 'New school' },
];

const ROLE_OPTIONS: Option<AssignableRole>[] = [
  { value: 'teacher', label: 'Teacher', description: 'You join at once.' },
  { value: 'admin', label: 'Administrator', description: 'An administrator approves you first.' },
];

/** A device whose time zone is not set reports an offset or no name. */
function getDeviceTimeZone(): string {
  return timeZoneSchema.catch('UTC').parse(new Intl.DateTimeFormat().resolvedOptions().timeZone);
}

export function JoinScreen(): ReactNode {
  const session = useSession();
  const linkedCode = String(useLocalSearchParams().code ?? '');
  const joinMutation = useJoinSchoolMutation();
  const createMutation = useCreateSchoolMutation();
  const form = useForm({
    initialValues: {
      mode: 'join',
      joinCode: linkedCode,
      role: 'teacher',
      displayName: '',
      name: '',
      timeZone: getDeviceTimeZone(),
    },
    schema: formSchema,
    async onSubmit(body) {
      const { token } = await (body.mode === 'join'
        ? joinMutation.mutateAsync({ body })
        : createMutation.mutateAsync({ body }));
      await session.applyToken(token);
    },
  });
  const { values, setFieldValue } = form;
  const isJoining = values.mode === 'join';
  // On a phone, a join link can arrive while this screen is open.
  useEffect(() => void setFieldValue('joinCode', linkedCode), [linkedCode, setFieldValue]);

  return (
    <EntryScreen
      title={isJoining ? 'Join your school' : 'Create your school'}
      description={
        isJoining ? 'Your administrator has the join code.' : 'You will be its first administrator.'
      }
    >
      <SegmentedControl
        label="Join or create a school"
        options={MODE_OPTIONS}
        value={values.mode}
        onChange={(mode) => void setFieldValue('mode', mode)}
      />
      {isJoining && (
        <TextField
          form={form}
          name="joinCode"
          label="Join code"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      )}
      {!isJoining && <TextField form={form} name="name" label="School name" autoCapitalize="words" />}
      <DisplayNameField form={form} />
      {isJoining ? (
        <FieldFrame label="Join as">
          <RadioGroup
            label="Join as"
            options={ROLE_OPTIONS}
            value={values.role}
            onChange={(role) => void setFieldValue('role', role)}
          />
        </FieldFrame>
      ) : (
        <SecondaryText>Time zone: {formatTimeZone(values.timeZone)}. You can change it later.</SecondaryText>
      )}
      <SubmitSection form={form} label={isJoining ? 'Join school' : 'Create school'} />
      <OpenInAppButton joinCode={linkedCode} />
      <ProfileLink />
    </EntryScreen>
  );
}
