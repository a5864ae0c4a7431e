import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';

import { uploadFile } from '../upload-file';
import { CURRICULA } from './curriculum';
import { createPlanDocx, createPlanPdf } from './documents';
import { createPlanPhotos } from './photos';
import { createPlanContent, type PlanContent } from './plan-content';
import { type PlanOutcome, SCENARIOS, type TeacherScenario } from './scenarios';
import type { DemoContext, DemoCourse, DemoTeacher } from './timetable';

type PlanStep = 'uploadDraft' | 'query' | 'reply' | 'upload' | 'approve';

const STEP_INTERVAL_MINUTES = 65;

const STEPS_BY_OUTCOME: Record<PlanOutcome, PlanStep[]> = {
  missing: [],
  submitted: ['upload'],
  approved: ['upload', 'approve'],
  late: ['upload', 'approve'],
  queried: ['uploadDraft', 'query'],
  replied: ['uploadDraft', 'query', 'reply'],
  resubmitted: ['uploadDraft', 'query', 'reply', 'upload'],
  revised: ['uploadDraft', 'query', 'reply', 'upload', 'approve'],
};

async function createPlanFiles(
  format: TeacherScenario['planFormat'],
  baseName: string,
  content: PlanContent,
): Promise<{ fileName: string; bytes: Buffer }[]> {
  if (format === 'photos') {
    const pages = await createPlanPhotos(content);
    return pages.map((bytes, index) => ({ fileName: `${baseName} page ${index + 1}.jpg`, bytes }));
  }
  const createDocument = format === 'pdf' ? createPlanPdf : createPlanDocx;
  return [{ fileName: `${baseName}.${format}`, bytes: await createDocument(content) }];
}

/** Returns the actions on the one plan that serves `classes`. */
function createPlanActions(
  { admin, timeline }: DemoContext,
  { api, subject, displayName }: DemoTeacher,
  { topic, group }: DemoCourse,
  classes: [ClassSession, ...ClassSession[]],
): Record<PlanStep, () => Promise<void>> {
  const classIds = classes.map(({ id }) => id);
  const [firstClass] = classes;
  const firstDate = timeline
    .getClassDate(firstClass)
    .toLocaleString('en-GB', { day: 'numeric', month: 'long' });

  async function submitPlan(hasObjectives: boolean): Promise<void> {
    const subtitle = `${subject} ${group}, from ${firstDate}. ${displayName}, Hillside School`;
    const content = createPlanContent({
      topic,
      subtitle,
      resources: CURRICULA[subject].resources,
      hasObjectives,
    });
    const files = await createPlanFiles(SCENARIOS[subject].planFormat, `${group} ${topic.title}`, content);
    const uploadIds = await Promise.all(
      files.map((file) => uploadFile(api, { ...file, classId: firstClass.id, purpose: 'plan' })),
    );
    await api.submitPlan({ body: { classIds, uploadIds } });
  }

  async function reviewPlan(decision: 'approve' | 'query', text?: string): Promise<void> {
    const { items } = await admin.listWaitingPlans({ query: { classId: firstClass.id } });
    const planVersionIds = items.flatMap((plan) => plan.classes.map(({ planVersionId }) => planVersionId));
    await admin.reviewPlans({ body: { planVersionIds, decision, text } });
  }

  return {
    uploadDraft: () => submitPlan(false),
    upload: () => submitPlan(true),
    approve: () => reviewPlan('approve'),
    query: () => reviewPlan('query', `Please add objectives. What should ${group} be able to do by Friday?`),
    reply: () =>
      api.replyToQuery({
        params: { id: firstClass.id },
        body: { text: `They should be able to ${topic.objective}. I will add that and send it again.` },
      }),
  };
}

/** Adds one plan for each course and week of `teacher`. */
export function addPlanActions(context: DemoContext, teacher: DemoTeacher): void {
  const { timeline } = context;
  for (const [weekIndex, outcomes] of SCENARIOS[teacher.subject].plans.entries()) {
    const weekOffset = weekIndex - 1;
    const monday = timeline.getMonday(weekOffset);
    const onTimeDate = weekOffset > 0 ? timeline.yesterday : monday.subtract({ days: 3 });
    for (const [courseIndex, course] of teacher.courses.entries()) {
      const [firstClass, ...laterClasses] = course.classes.filter(
        (classSession) => timeline.getClassDate(classSession).weekOfYear === monday.weekOfYear,
      );
      if (firstClass === undefined) continue;
      const outcome = outcomes[courseIndex] ?? 'approved';
      const date = outcome === 'late' ? timeline.getClassDate(firstClass) : onTimeDate;
      const actions = createPlanActions(context, teacher, course, [firstClass, ...laterClasses]);
      for (const [stepIndex, step] of STEPS_BY_OUTCOME[outcome].entries()) {
        const minutes = stepIndex * STEP_INTERVAL_MINUTES + courseIndex * 12;
        timeline.addAction(timeline.getTime(date, '15:07', minutes), actions[step]);
      }
    }
  }
}
