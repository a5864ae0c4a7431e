export function getClass(member, { id }) {
  return member.api.getClass({ params: { id } });
}

export async function listClasses(member) {
  const query = { from: '2020-01-01T00:00:00Z', to: '2030-01-01T00:00:00Z' };
  return (await member.api.listClasses({ query })).items;
}

/** Sends the class's current fields with `changes`. */
export async function updateClass(admin, classSession, changes) {
  const body = { ...(await getClass(admin, classSession)), ...changes };
  return admin.api.updateClass({ params: { id: classSession.id }, body });
}

export function setSubstitute(admin, classes, substitute) {
  const body = { classIds: classes.map(({ id }) => id), substituteTeacherId: substitute?.staffId ?? null };
  return admin.api.setSubstitute({ body });
}

/** Returns the member's schedule notifications, oldest first, each as `change:classCount`. */
export async function listScheduleNotifications(server, { userId }) {
  const rows = await server.database
    .selectFrom('notifications')
    .select('details')
    .where('userId', '=', userId)
    .where('type', '=', 'schedule_changed')
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(({ details }) => `${details.change}:${details.classCount}`);
}
