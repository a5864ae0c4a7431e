import { PHOTO_BYTES } from '../../server/test/support/evidence-fixture';
import { createPlanPdf } from '../../server/test/support/plan-fixture';
import { SERVER_DIRECTORY } from '../../server/src/paths';
import { chooseFiles } from '../support/file-chooser';
import { fillFields, getControl } from '../support/schedule';

const PLAN = { name: 'Fractions.pdf', mimeType: 'application/pdf', buffer: createPlanPdf() };
const PHOTO = { name: 'board.png', mimeType: 'image/png', buffer: PHOTO_BYTES };
const TIMETABLE = `${SERVER_DIRECTORY}/test/fixtures/samples/timetable_asc.xml`;

const chooseFile = (buttonName, file) => (page) => chooseFiles(getControl(page, buttonName), file);
const fillField = (label, text) => (page) => fillFields(page, { [label]: text });
const clickControl = (role, name) => (page) => getControl(page, name, role).first().click();
const waitForText = (text) => (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
const disconnectNetwork = (page) => page.context().setOffline(true);
const failRequests = (pattern) => (page) =>
  page.route(pattern, (route) => route.fulfill({ status: 500, json: {} }));

/**
 * Each user's cases, as `name: [url, ...steps]`. In a URL, `:name` stands for that class of `createAuditedSchools`;
 * a null URL continues the previous case. A step is a function of the page, or the name of a button to click in
 * the phone layout.
 */
export const CASES_BY_USER = {
  signedOut: {
    'sign-in': ['/sign-in'],
    'sign-up-invalid': ['/sign-up', 'Sign up'],
    'reset-password': ['/reset-password'],
    // The web app has one server, so this route redirects to Sign in.
    server: ['/server'],
    'not-found': ['/not-found'],
  },
  newUser: {
    join: ['/join'],
    'new-school': [null, clickControl('radio', 'New school')],
  },
  pendingAdmin: { waiting: ['/waiting'] },
  teacher: {
    home: ['/'],
    'calendar-feed': [null, 'Add to my calendar'],
    day: ['/schedule?view=day'],
    month: ['/schedule?view=month'],
    'class-pending': ['/classes/:pending'],
    'class-queried': ['/classes/:queried'],
    reply: [null, 'Reply to Query'],
    'class-requested': ['/classes/:requested?section=resources'],
    'class-received': ['/classes/:received?section=evidence'],
    photos: ['/classes/:received/photos'],
    'plan-version': ['/classes/:queried/versions/1'],
    'resource-check': ['/classes/:pending/resources', clickControl('radio', 'Missing')],
    'request-resource': ['/classes/:pending/request'],
    'day-resources': ['/resources/2027-01-13'],
    'upload-plan': ['/classes/:pending/plan'],
    'earlier-plans': [null, /Reuse an earlier plan/],
    'upload-plan-chosen': ['/classes/:pending/plan', chooseFile(/Choose file/, PLAN), waitForText(PLAN.name)],
    'upload-evidence': ['/classes/:due/evidence'],
    'upload-evidence-chosen': [null, chooseFile(/Gallery/, PHOTO), waitForText('Caption')],
    uploads: ['/uploads'],
    overview: ['/overview'],
    exports: ['/exports'],
    search: ['/search?text=equation'],
    notifications: ['/notifications'],
    profile: ['/profile'],
    'delete-account': [null, 'Delete account'],
    'admins-only': ['/school'],
    'denied-error': ['/classes/:docx'],
    offline: ['/schedule?view=week', disconnectNetwork, waitForText('Offline')],
  },
  admin: {
    plans: ['/admin/plans'],
    'review-pdf': ['/admin/plans?classId=:submitted'],
    'send-query': [null, 'Send Query'],
    'review-docx': ['/admin/plans?classId=:docx'],
    'review-photos': ['/admin/plans?classId=:photographed'],
    requests: ['/admin/resources'],
    'requests-selected': [null, clickControl('checkbox', /./)],
    evidence: ['/admin/evidence'],
    'evidence-review': ['/admin/evidence?classId=:received'],
    'request-more': [null, 'Request More'],
    unconfirmed: ['/admin/unconfirmed'],
    week: ['/admin/schedule?view=week'],
    day: ['/admin/schedule?view=day'],
    month: ['/admin/schedule?view=month'],
    class: ['/classes/:submitted'],
    'class-not-taught': ['/classes/:notTaught'],
    'make-up': ['/classes/:notTaught/make-up'],
    'new-class-invalid': ['/classes/new', 'Save'],
    'teacher-options': [null, /^Teacher/],
    'edit-class': ['/classes/:pending/edit'],
    'discard-prompt': [null, fillField('Room', 'Hall'), 'Close'],
    cover: ['/classes/:pending/cover'],
    'bulk-change': ['/classes/bulk'],
    school: ['/school'],
    members: ['/school/members'],
    'qr-code': [null, 'QR code'],
    member: ['/school/members', /Daniel Mensah/],
    unassigned: ['/school/unassigned'],
    terms: ['/school/terms'],
    'new-term': [null, 'Add term'],
    deadlines: ['/school/deadlines'],
    details: ['/school/details'],
    overview: ['/overview'],
    'overview-classes': ['/overview/classes?figure=notReady'],
    exports: ['/exports'],
    search: ['/search'],
    notifications: ['/notifications'],
    profile: ['/profile'],
  },
  longNameTeacher: {
    home: ['/schedule'],
    class: ['/classes/:longQueried'],
    'upload-plan': ['/classes/:longQueried/plan'],
    'day-resources': ['/resources/2027-01-14'],
    notifications: ['/notifications'],
  },
  longNameAdmin: {
    plans: ['/admin/plans'],
    review: ['/admin/plans?classId=:longSubmitted'],
    requests: ['/admin/resources'],
    evidence: ['/admin/evidence'],
    'evidence-review': ['/admin/evidence?classId=:longEnded'],
    members: ['/school/members'],
    overview: ['/overview'],
  },
  emptyTeacher: {
    home: ['/schedule'],
    'load-error': [null, failRequests('**/api/reports/**'), 'Overview', waitForText('Retry')],
    uploads: ['/uploads'],
    'unsaved-offline': [
      '/schedule?date=2027-06-01',
      disconnectNetwork,
      'Next week',
      waitForText('Not saved on this device'),
    ],
    notifications: ['/notifications'],
  },
  emptyAdmin: {
    plans: ['/admin/plans'],
    requests: ['/admin/resources'],
    evidence: ['/admin/evidence'],
    schedule: ['/admin/schedule'],
    overview: ['/overview'],
    terms: ['/school/terms'],
    'import-file': ['/school/timetable'],
    'import-lessons': [
      null,
      chooseFile('Choose file', TIMETABLE),
      waitForText('Which of these are lessons?'),
    ],
    'import-teachers': [null, 'Continue', waitForText('Who are these teachers?')],
    'import-term': [
      null,
      'Continue',
      fillField('First day', '2027-01-11'),
      fillField('Last day', '2027-04-09'),
    ],
    'import-preview': [null, 'Continue', waitForText('Check and import')],
    'import-done': [null, 'Import', waitForText('Timetable imported')],
  },
};
