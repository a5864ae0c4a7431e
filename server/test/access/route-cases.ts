import { PDF_BYTES } from '../support/file-fixture';
import { TEST_PASSWORD } from '../support/school-fixture';
import { createTimetableCsv, TEST_TERM } from '../support/timetable-fixture';
import { RANGE, ROLES } from './access-fixture';

const OWNER = ['owner'];
const ADMIN = ['admin'];
const OWNER_OR_ADMIN = ['admin', 'owner'];
const ADMINS = ['admin', 'otherSchoolAdmin'];
const MEMBERS = ['admin', 'owner', 'otherTeacher', 'otherSchoolAdmin'];
const WITH_SCHOOL = [...MEMBERS, 'pendingAdmin'];
const WITHOUT_SCHOOL = ['noSchool', 'removedMember'];
const USERS = [...WITH_SCHOOL, ...WITHOUT_SCHOOL];

const text = 'Text';
const password = TEST_PASSWORD;
const time = '2027-01-11T08:00:00Z';
const dates = { startDate: '2027-03-01', endDate: '2027-03-05' };
const classFields = {
  subject: text,
  group: text,
  room: text,
  requiredResources: [text],
  startAt: '2027-01-14T09:00:00Z',
  endAt: '2027-01-14T10:00:00Z',
};
const requestDetails = { quantity: 2, note: text, neededBy: time };

const selectRecord = ({ id }, body = undefined) => ({ params: { id }, body });
const selectMember = ({ userId }, body = undefined) => ({ params: { userId }, body });
const selectRange = () => ({ query: RANGE });
const selectUrl = (url) => ({ query: Object.fromEntries(new URL(url).searchParams) });
const createCheck = ({ displayName }) => ({
  items: [{ name: displayName, available: false, ...requestDetails }],
});
const createMatch = ({ owner, removedMember }) => ({
  profileId: removedMember.staffId,
  memberStaffId: owner.staffId,
});

/**
 * For each route: the roles that may call it, a valid input for the records of a school, and the error code of
 * the other signed-in roles unless it is `forbidden`. The roles are written here, not read from the route table.
 */
// prettier-ignore
export const ROUTE_CASES = {
  checkHealth: [ROLES],
  getFeatureFlags: [USERS],
  recordTelemetry: [ROLES, () => ({ body: { name: 'crash', platform: 'web', code: text, stackFrames: ['app.js:1:2'] } })],

  signUp: [ROLES, () => ({ body: { email: 'new@school.example', password } })],
  signIn: [ROLES, ({ owner }) => ({ body: { email: owner.email, password } })],
  signOut: [USERS],
  requestPasswordReset: [ROLES, ({ owner }) => ({ body: { email: owner.email } })],
  resetPassword: [ROLES, ({ passwordReset }) => ({ body: { ...passwordReset, password } })],
  changePassword: [USERS, () => ({ body: { currentPassword: password, newPassword: 'another password' } })],
  deleteAccount: [USERS, () => ({ body: { password } })],
  getAccount: [USERS],

  createSchool: [WITHOUT_SCHOOL, () => ({ body: { name: text, timeZone: 'UTC', displayName: text } }), 'already_member'],
  joinSchool: [WITHOUT_SCHOOL, ({ school }) => ({ body: { joinCode: school.joinCode, role: 'teacher', displayName: text } }), 'already_member'],
  getSchool: [MEMBERS],
  updateSchool: [ADMINS, () => ({ body: { name: text, timeZone: 'Africa/Lagos' } })],
  regenerateJoinCode: [ADMINS],
  listTimeZones: [ADMINS],
  listMembers: [ADMINS],
  getMember: [ADMIN, ({ owner }) => selectMember(owner)],
  setMemberRole: [ADMIN, ({ pendingAdmin }) => selectMember(pendingAdmin, { role: 'admin' })],
  rejectAdminRequest: [ADMIN, ({ pendingAdmin }) => selectMember(pendingAdmin)],
  removeMember: [ADMIN, ({ owner }) => selectMember(owner)],
  updateProfile: [WITH_SCHOOL, () => ({ body: { displayName: text, notify: false } })],
  leaveSchool: [USERS],
  listStaff: [ADMINS],

  createClasses: [ADMIN, ({ owner }) => ({ body: { ...classFields, teacherId: owner.staffId, repeatWeekCount: 2 } })],
  listClasses: [MEMBERS, selectRange],
  listClassDetails: [MEMBERS, selectRange],
  getClass: [OWNER_OR_ADMIN, ({ owner }) => selectRecord(owner.classes.submitted)],
  updateClass: [ADMIN, ({ owner: { classes: { pending } } }) => selectRecord(pending, { ...classFields, teacherId: pending.teacherId, revision: pending.revision, scope: 'following' })],
  deleteClass: [ADMIN, ({ owner }) => selectRecord(owner.classes.pending)],
  cancelClass: [ADMIN, ({ owner }) => selectRecord(owner.classes.submitted)],
  restoreClass: [ADMIN, ({ owner }) => selectRecord(owner.classes.cancelled)],
  listFollowingClasses: [ADMIN, ({ owner }) => selectRecord(owner.classes.pending)],
  deleteFollowingClasses: [ADMIN, ({ owner }) => selectRecord(owner.classes.pending)],
  listDaySummaries: [MEMBERS, () => ({ query: { from: RANGE.from, dayCount: 28, timeZone: 'UTC' } })],
  listToDoClasses: [MEMBERS],
  listCourseCounts: [ADMIN, ({ owner }) => ({ query: { ...RANGE, teacherId: owner.staffId, action: 'cancel' } })],
  cancelTeacherClasses: [ADMIN, ({ owner: { staffId, displayName } }) => ({ body: { ...RANGE, teacherId: staffId, courses: [{ subject: displayName, group: displayName }] } })],
  reassignTeacherClasses: [ADMIN, ({ owner, secondAdmin }) => ({ body: { ...RANGE, teacherId: owner.staffId, newTeacherId: secondAdmin.staffId } })],
  listVacancies: [ADMINS],
  listFreeStaff: [ADMIN, ({ owner }) => ({ query: { classIds: owner.classes.pending.id } })],
  setSubstitute: [ADMIN, ({ owner, secondAdmin }) => ({ body: { classIds: [owner.classes.pending.id], substituteTeacherId: secondAdmin.staffId } })],
  getCalendarFeed: [MEMBERS],
  createCalendarFeed: [MEMBERS],
  deleteCalendarFeed: [MEMBERS],
  downloadCalendar: [ROLES, ({ owner }) => selectUrl(owner.calendarFeed.url)],
  getSuggestions: [MEMBERS],
  getQueueCounts: [ADMINS],

  reserveUpload: [OWNER, ({ owner }) => ({ body: { id: owner.reservation.id, classId: owner.classes.pending.id, purpose: 'plan', fileName: 'plan.pdf', mimeType: 'application/pdf', sizeBytes: 100 } })],
  validateUpload: [OWNER, ({ owner }) => selectRecord(owner.reservation)],
  getFile: [OWNER_OR_ADMIN, ({ owner }) => selectRecord(owner.planVersion.files[0])],
  getDocxPreview: [OWNER_OR_ADMIN, ({ owner }) => selectRecord(owner.docxVersion.files[0])],
  writeSignedFile: [ROLES, ({ owner }) => ({ ...selectUrl(owner.reservation.url), bytes: PDF_BYTES })],
  readSignedFile: [ROLES, ({ owner }) => selectUrl(owner.fileAccess.url)],

  submitPlan: [OWNER, ({ owner }) => ({ body: { classIds: [owner.classes.pending.id, owner.classes.due.id], uploadIds: [owner.planUploadId], submissionId: text } })],
  listPlanDocuments: [MEMBERS],
  listWaitingPlans: [ADMINS],
  reviewPlans: [ADMIN, ({ owner, otherTeacher }) => ({ body: { planVersionIds: [owner.planVersion.id, otherTeacher.planVersion.id], decision: 'query', text } })],
  getRecentQueries: [ADMINS],
  replyToQuery: [OWNER, ({ owner }) => selectRecord(owner.classes.queried, { text })],
  getDeadlineSettings: [MEMBERS],
  updateDeadlineSettings: [ADMINS, () => ({ body: { planDeadline: { kind: 'weekly', isoWeekday: 5, time: '16:00', firstIsoWeekday: 1 }, reminderHour: 7 } })],

  confirmResources: [OWNER, ({ owner }) => selectRecord(owner.classes.pending, createCheck(owner))],
  confirmResourceChecks: [OWNER, ({ owner }) => ({ body: { checks: [{ classId: owner.classes.pending.id, ...createCheck(owner) }] } })],
  createResourceRequest: [OWNER, ({ owner }) => selectRecord(owner.classes.pending, { item: text, ...requestDetails })],
  withdrawResourceRequest: [OWNER, ({ owner }) => selectRecord(owner.request)],
  listResourceRequests: [MEMBERS],
  listResourceTotals: [ADMINS, () => ({ query: { neededFrom: RANGE.from, neededTo: RANGE.to } })],
  transitionResourceRequest: [ADMIN, ({ owner }) => selectRecord(owner.request, { state: 'Declined', declineReason: text })],
  transitionResourceRequests: [ADMIN, ({ owner }) => ({ body: { requestIds: [owner.request.id], state: 'Provisioned' } })],
  getUnconfirmedCounts: [ADMINS],
  listUnconfirmedClasses: [ADMINS, () => ({ query: { period: 'ended' } })],

  submitEvidence: [OWNER, ({ owner }) => selectRecord(owner.classes.due, { photos: [{ uploadId: owner.photoUploadId, caption: text, takenAt: time }], submissionId: text })],
  listWaitingEvidence: [ADMINS],
  reviewEvidence: [ADMIN, ({ owner }) => ({ body: { evidenceSubmissionIds: [owner.evidence.latestEvidenceSubmissionId], decision: 'request_more', note: text } })],
  removeEvidencePhoto: [ADMIN, ({ owner }) => selectRecord(owner.evidence.evidencePhotos[0], { reason: text })],

  listNotifications: [MEMBERS],
  getUnreadCount: [MEMBERS],
  markNotificationRead: [OWNER, ({ owner }) => selectRecord(owner.notification)],
  markAllNotificationsRead: [OWNER, ({ owner }) => ({ body: { newestId: owner.notification.id } })],
  getNotificationPreferences: [ADMINS],
  updateNotificationPreferences: [ADMINS, () => ({ body: { kinds: ['plans'], subjects: [text] } })],
  getPushServices: [USERS],
  savePushSubscription: [WITH_SCHOOL, () => ({ body: { service: 'expo', token: 'ExpoPushToken[device]' } })],
  deletePushSubscription: [USERS],

  listTerms: [MEMBERS],
  createTerm: [ADMINS, () => ({ body: { ...dates, name: text, firstWeekType: 'B' } })],
  updateTerm: [ADMIN, ({ term }) => selectRecord(term, TEST_TERM)],
  deleteTerm: [ADMIN, ({ term }) => selectRecord(term)],
  listHolidays: [MEMBERS],
  countHolidayClasses: [ADMINS, () => ({ query: { startDate: TEST_TERM.startDate, endDate: TEST_TERM.endDate } })],
  createHoliday: [ADMINS, () => ({ body: { name: text, startDate: '2027-01-12', endDate: '2027-01-13' } })],
  deleteHoliday: [ADMIN, ({ holiday }) => selectRecord(holiday)],
  getTimetableTemplate: [ADMINS],
  createTimetableImport: [ADMINS, () => ({ body: { fileName: text, encoding: 'utf8', content: createTimetableCsv('Ada,Monday,09:00,10:00,Art,7A') } })],
  getCurrentTimetableImport: [ADMINS],
  getTimetablePreview: [ADMIN, ({ timetableImport: { params } }) => ({ params })],
  saveTimetableAnswers: [ADMIN, ({ owner, timetableImport: { params, answers } }) => ({ params, body: { ...answers, teachers: { [owner.displayName]: 'new' }, readerOptions: { columns: { room: 'Room' }, days: { [text]: null } }, resolutions: { [text]: 'combine' } } })],
  confirmTimetableImport: [ADMIN, ({ timetableImport: { params, revision } }) => ({ params, body: { revision } })],
  listProfileMatches: [ADMINS],
  dismissProfileMatch: [ADMIN, (records) => ({ body: createMatch(records) })],
  mergeProfiles: [ADMIN, (records) => ({ body: createMatch({ ...records, owner: records.secondAdmin }) })],

  getReportSummary: [MEMBERS, selectRange],
  getOverview: [MEMBERS, selectRange],
  getReadiness: [MEMBERS],
  listReportClasses: [MEMBERS, () => ({ query: { ...RANGE, figure: 'classCount' } })],
  remindTeachers: [ADMIN, ({ owner }) => ({ body: { teacherIds: [owner.staffId] } })],
  recordNotTaught: [OWNER_OR_ADMIN, ({ owner }) => selectRecord(owner.classes.due, { reason: text })],
  undoNotTaught: [OWNER_OR_ADMIN, ({ owner }) => selectRecord(owner.classes.missed)],
  getMakeUpLinks: [OWNER_OR_ADMIN, ({ owner }) => selectRecord(owner.classes.missed)],
  scheduleMakeUpClass: [ADMIN, ({ owner }) => selectRecord(owner.classes.missed, { ...classFields, teacherId: owner.staffId })],

  searchPlans: [MEMBERS, () => ({ query: { text: 'lesson' } })],
  getSummaryCsv: [MEMBERS, selectRange],
  getSummaryWorkbook: [MEMBERS, selectRange],
  getRegister: [OWNER_OR_ADMIN, ({ owner }) => ({ query: { ...RANGE, teacherId: owner.staffId } })],
  createInspectionFile: [OWNER_OR_ADMIN, ({ owner }) => ({ body: { ...RANGE, teacherId: owner.staffId } })],
  listInspectionFiles: [MEMBERS],
  getInspectionFileDownload: [OWNER, ({ owner }) => selectRecord(owner.inspectionFile)],
  deleteInspectionFile: [OWNER, ({ owner }) => selectRecord(owner.inspectionFile)],
};

export function getRouteCase(routeName) {
  const [permittedRoles, createInput = () => ({}), refusalCode = 'forbidden'] = ROUTE_CASES[routeName];
  return { permittedRoles, createInput, refusalCode };
}
