import { hasClassEnded } from '@lesson-tracker/domain/rules/evidence';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';

import { uploadFile } from '../upload-file';
import { createBoardPhoto, createPagePhoto } from './photos';
import { type EndedClassOutcome, SCENARIOS, type UpcomingClassOutcome } from './scenarios';
import { compareStartTimes, type DemoContext, type DemoCourse, type DemoTeacher } from './timetable';

const EVIDENCE_DELAY_MS = 4 * 60_000;

interface Photo {
  caption: string;
  bytes: Buffer;
}

interface DemoClass extends ClassSession {
  teacher: DemoTeacher;
  /** The board, then a learner's exercise book. */
  photos: Photo[];
}

async function createCoursePhotos({ topic, group }: DemoCourse): Promise<Photo[]> {
  return [
    { caption: `Board notes: ${topic.title}`, bytes: await createBoardPhoto(topic, group) },
    { caption: 'A learner’s exercise book', bytes: await createPagePhoto(topic.title, topic.notes) },
  ];
}

/** `isFirstMissing` requests the first of the required resources. */
function confirmResources(
  { id, teacher, requiredResources }: DemoClass,
  isFirstMissing: boolean,
): Promise<void> {
  const { requestDetails } = SCENARIOS[teacher.subject];
  const items = requiredResources.map((name, index) =>
    isFirstMissing && index === 0 ? { name, available: false, ...requestDetails } : { name, available: true },
  );
  return teacher.api.confirmResources({ params: { id }, body: { items } });
}

async function submitEvidence({ id, teacher: { api }, endAt }: DemoClass, files: Photo[]): Promise<void> {
  const photos = await Promise.all(
    files.map(async ({ caption, bytes }) => ({
      caption,
      takenAt: endAt,
      uploadId: await uploadFile(api, { classId: id, purpose: 'evidence', fileName: 'photo.jpg', bytes }),
    })),
  );
  await api.submitEvidence({ params: { id }, body: { photos } });
}

function addEndedClassActions(
  { admin, timeline }: DemoContext,
  demoClass: DemoClass,
  outcome: EndedClassOutcome,
): void {
  const params = { id: demoClass.id };
  const date = timeline.getClassDate(demoClass);
  if (outcome === 'unconfirmed') return;
  if (outcome === 'not_taught') {
    const body = { reason: 'The class was at the district athletics meeting.' };
    timeline.addAction(new Date(demoClass.endAt), () =>
      demoClass.teacher.api.recordNotTaught({ params, body }),
    );
    return;
  }
  timeline.addAction(timeline.getTime(date, '07:20'), () => confirmResources(demoClass, false));
  if (outcome === 'due') return;
  timeline.addAction(new Date(Date.parse(demoClass.endAt) + EVIDENCE_DELAY_MS), () =>
    submitEvidence(demoClass, demoClass.photos.slice(0, outcome === 'received' ? 2 : 1)),
  );
  if (outcome === 'received') return;
  timeline.addAction(timeline.getTime(date, '16:40'), async () => {
    const { evidencePhotos } = await admin.getClass({ params });
    const evidenceSubmissionIds = evidencePhotos.map((photo) => photo.evidenceSubmissionId);
    const note = 'Thank you. Please add a photo of the learners’ work too.';
    await admin.reviewEvidence({
      body: {
        evidenceSubmissionIds,
        ...(outcome === 'accepted' ? { decision: 'accept' } : { decision: 'request_more', note }),
      },
    });
  });
}

function addUpcomingClassActions(
  { admin, timeline }: DemoContext,
  demoClass: DemoClass,
  outcome: UpcomingClassOutcome,
  substituteTeacherId: string,
): void {
  const params = { id: demoClass.id };
  const adminActionTime = timeline.getTime(timeline.yesterday, '14:25');
  switch (outcome) {
    case 'unconfirmed':
      return;
    case 'confirmed': {
      const checkDate = timeline.getClassDate(demoClass).subtract({ days: 3 });
      return timeline.addAction(timeline.getTime(checkDate, '07:20'), () =>
        confirmResources(demoClass, false),
      );
    }
    case 'cancelled':
      // After the day's plan actions, which a cancelled class would refuse.
      return timeline.addAction(timeline.getTime(timeline.yesterday, '20:30'), () =>
        admin.cancelClass({ params }),
      );
    case 'covered':
      return timeline.addAction(adminActionTime, () =>
        admin.setSubstitute({ body: { classIds: [demoClass.id], substituteTeacherId } }),
      );
    default:
      timeline.addAction(timeline.getTime(timeline.yesterday, '12:10'), () =>
        confirmResources(demoClass, true),
      );
      if (outcome === 'Open') return;
      timeline.addAction(adminActionTime, async () => {
        const { resourceRequests } = await admin.getClass({ params });
        const declineReason =
          outcome === 'Declined' ? 'It is away for repair until the end of the month.' : null;
        await admin.transitionResourceRequests({
          body: { requestIds: resourceRequests.map(({ id }) => id), state: outcome, declineReason },
        });
      });
  }
}

/** Adds the resource checks, requests, evidence and schedule changes of the classes of `teacher`. */
export async function addClassActions(
  context: DemoContext,
  teacher: DemoTeacher,
  substitute: DemoTeacher,
): Promise<void> {
  const { endedClasses, upcomingClasses } = SCENARIOS[teacher.subject];
  const classes: DemoClass[] = [];
  for (const course of teacher.courses) {
    const photos = await createCoursePhotos(course);
    classes.push(...course.classes.map((classSession) => ({ ...classSession, teacher, photos })));
  }
  classes.sort(compareStartTimes);
  const endedCount = classes.filter((demoClass) => hasClassEnded(demoClass, context.timeline.now)).length;
  for (const [index, demoClass] of classes.slice(0, endedCount).reverse().entries()) {
    addEndedClassActions(context, demoClass, endedClasses[index] ?? 'accepted');
  }
  for (const [index, demoClass] of classes.slice(endedCount).entries()) {
    addUpcomingClassActions(context, demoClass, upcomingClasses[index] ?? 'confirmed', substitute.staffId);
  }
}
