import { uploadFile } from '../../dev/upload-file';
import {
  confirmResourcesFixture,
  submitEvidenceFixture,
  uploadPhotoFixture,
} from '../support/evidence-fixture';
import { PDF_BYTES, putBytes } from '../support/file-fixture';
import { createPlanPdf, reviewPlanFixture, submitPlanFixture } from '../support/plan-fixture';
import { createDocx } from '../support/sample-files';
import {
  createAdminFixture,
  createClassFixture,
  createMemberFixture,
  createUserFixture,
} from '../support/school-fixture';
import { createTimetableCsv, previewTimetable, TEST_TERM } from '../support/timetable-fixture';

export const ROLES = [
  'anonymous',
  'noSchool',
  'pendingAdmin',
  'owner',
  'otherTeacher',
  'admin',
  'otherSchoolAdmin',
  'removedMember',
];

export const RANGE = { from: '2027-01-04T00:00:00.000Z', to: '2027-02-01T00:00:00.000Z' };
export const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}(?!@)/g;

function listIds(value) {
  return JSON.stringify(value).match(UUID_PATTERN);
}

/** Gives `teacher` a record of every kind. Each text contains their display name, by which a leak is found. */
async function createTeacherRecords(admin, teacher) {
  const { api, displayName: text } = teacher;
  const createClass = (startAt) =>
    createClassFixture(admin, teacher, {
      startAt: `2027-01-${startAt}:00:00Z`,
      subject: text,
      group: text,
      room: text,
      requiredResources: [text],
    });
  const classes = {
    unconfirmed: await createClass('07T09'),
    missed: await createClass('07T11'),
    due: await createClass('08T09'),
    received: await createClass('08T11'),
    pending: await createClass('11T09'),
    submitted: await createClass('12T09'),
    queried: await createClass('12T11'),
    cancelled: await createClass('15T09'),
  };
  await admin.api.cancelClass({ params: { id: classes.cancelled.id } });
  const pdf = { fileName: `${text}.pdf`, bytes: createPlanPdf(`Lesson of ${text}`) };
  const docx = {
    fileName: `${text}.docx`,
    bytes: await createDocx(`<w:p><w:r><w:t>Lesson of ${text}</w:t></w:r></w:p>`),
  };
  const [planVersion] = await submitPlanFixture(teacher, [classes.submitted], pdf);
  const [docxVersion] = await submitPlanFixture(teacher, [classes.queried], docx);
  await reviewPlanFixture(admin, [docxVersion], text);
  await confirmResourcesFixture(teacher, classes.submitted, [{ name: text }, { name: `Second ${text}` }]);
  await confirmResourcesFixture(teacher, classes.due);
  await api.recordNotTaught({ params: { id: classes.missed.id }, body: { reason: text } });
  const uploadFields = { classId: classes.pending.id, purpose: 'plan', fileName: pdf.fileName };
  const reservation = await api.reserveUpload({ body: { ...uploadFields, sizeBytes: PDF_BYTES.length } });
  await putBytes(reservation);
  return {
    ...teacher,
    classes,
    planVersion,
    docxVersion,
    reservation,
    fileAccess: await api.getFile({ params: { id: planVersion.files[0].id } }),
    evidence: await submitEvidenceFixture(teacher, classes.received, [text]),
    request: (await api.listResourceRequests({ query: {} })).items[0],
    planUploadId: await uploadFile(api, { ...uploadFields, ...pdf }),
    photoUploadId: await uploadPhotoFixture(teacher, classes.due),
    notification: (await api.listNotifications({ query: {} })).items[0],
    inspectionFile: await api.createInspectionFile({ body: RANGE }),
    calendarFeed: await api.createCalendarFeed(),
  };
}

async function createSchoolRecords(server, name) {
  const user = await createUserFixture(server);
  const { school } = await user.api.createSchool({
    body: { name, timeZone: 'UTC', displayName: `${name}Admin` },
  });
  const admin = { ...user, ...(await user.api.getAccount()).member };
  const addMember = (suffix, role) =>
    createMemberFixture(server, school, { displayName: name + suffix, role });
  const removedMember = await addMember('Removed', 'teacher');
  const vacantClass = await createClassFixture(admin, removedMember, { startAt: '2027-01-13T09:00:00Z' });
  await admin.api.removeMember({ params: { userId: removedMember.userId } });
  return {
    school,
    admin,
    // Lets `admin` leave the school.
    secondAdmin: await createAdminFixture(server, school, admin, { displayName: `${name}Deputy` }),
    pendingAdmin: await addMember('Pending', 'admin'),
    removedMember: { ...removedMember, vacantClass },
    owner: await createTeacherRecords(admin, await addMember('Owner', 'teacher')),
    otherTeacher: await createTeacherRecords(admin, await addMember('Colleague', 'teacher')),
    term: await admin.api.createTerm({ body: { ...TEST_TERM, name } }),
    holiday: await admin.api.createHoliday({
      body: { name, startDate: '2027-01-25', endDate: '2027-01-26' },
    }),
    timetableImport: await previewTimetable(
      admin,
      createTimetableCsv(`${name}Owner,Friday,14:00,15:00,Art,7A`),
    ),
  };
}

/** Returns, for each role, the ids and texts that no response or event may contain. */
function listHiddenValues(records, otherRecords) {
  const { school, admin, secondAdmin, pendingAdmin, removedMember, owner, otherTeacher } = records;
  const listSchoolValues = (entries) => [
    ...listIds(entries),
    ...Object.values(entries).flatMap(({ email }) => email ?? []),
    entries.school.name,
    entries.school.joinCode,
  ];
  const listMemberValues = (...members) =>
    members.flatMap((member) => [...listIds(member), member.email, member.displayName]);
  const omitValues = (values, ...visibleValues) =>
    [...new Set(values)].filter((value) => !visibleValues.includes(value));
  const otherSchoolValues = listSchoolValues(otherRecords);
  const allValues = [...listSchoolValues(records), ...otherSchoolValues];
  const listValuesOf = (...members) =>
    omitValues(
      [...otherSchoolValues, school.joinCode, admin.email, ...listMemberValues(...members)],
      school.id,
      admin.staffId,
    );
  return {
    anonymous: omitValues(allValues),
    noSchool: omitValues(allValues),
    pendingAdmin: listValuesOf(admin, secondAdmin, removedMember, owner, otherTeacher),
    owner: listValuesOf(secondAdmin, pendingAdmin, removedMember, otherTeacher),
    otherTeacher: listValuesOf(secondAdmin, pendingAdmin, removedMember, owner),
    admin: omitValues(otherSchoolValues),
    otherSchoolAdmin: omitValues(listSchoolValues(records)),
    removedMember: omitValues(allValues, removedMember.userId, removedMember.email),
  };
}

/** Creates two schools with the same kinds of records, and a user for each of ROLES. */
export async function createAccessFixture(server) {
  const [records, otherRecords, noSchool] = await Promise.all([
    createSchoolRecords(server, 'Hillside'),
    createSchoolRecords(server, 'Lakeview'),
    createUserFixture(server),
  ]);
  await noSchool.api.requestPasswordReset({ body: { email: noSchool.email } });
  await server.runQueuedJobs();
  const passwordReset = { email: noSchool.email, code: /\d{8}/.exec(server.mailer.messages[0].text)[0] };
  return {
    records: { ...records, passwordReset },
    otherRecords: { ...otherRecords, passwordReset },
    usersByRole: { ...records, anonymous: {}, noSchool, otherSchoolAdmin: otherRecords.admin },
    hiddenValuesByRole: listHiddenValues(records, otherRecords),
  };
}
