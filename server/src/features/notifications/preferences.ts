import { DomainError } from '@lesson-tracker/domain/errors';
import { type NotificationPreferences, workKindSchema } from '@lesson-tracker/domain/schemas/notifications';

import type { MemberContext } from '../../context';

export async function getPreferences({ database, actor }: MemberContext): Promise<NotificationPreferences> {
  const { notifiedKinds, notifiedSubjects } = await database
    .selectFrom('members')
    .select(['notifiedKinds', 'notifiedSubjects'])
    .where('userId', '=', actor.userId)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden'));
  return { kinds: notifiedKinds ?? workKindSchema.options, subjects: notifiedSubjects };
}

export async function updatePreferences(
  { database, actor }: MemberContext,
  { kinds, subjects }: NotificationPreferences,
): Promise<void> {
  await database
    .updateTable('members')
    .set({ notifiedKinds: kinds, notifiedSubjects: subjects })
    .where('userId', '=', actor.userId)
    .execute();
}
