import { uploadFile } from '../../dev/upload-file';

/** Creates a one-page PDF. It needs no library, so it also loads under Jest's React Native preset. */
export function createPlanPdf(title = 'Lesson plan') {
  const content = `BT /F1 24 Tf 72 760 Td (${title}) Tj ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = 'xref\n0 6\n0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(
    `${body}${crossReferences}trailer\n<</Size 6/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

/** Submits one file for `classes` and returns each class's new plan version. */
export async function submitPlanFixture(
  teacher,
  classes,
  { fileName = 'Fractions.pdf', bytes = createPlanPdf() } = {},
) {
  const classIds = classes.map(({ id }) => id);
  const uploadId = await uploadFile(teacher.api, { classId: classIds[0], purpose: 'plan', fileName, bytes });
  await teacher.api.submitPlan({ body: { classIds, uploadIds: [uploadId] } });
  return Promise.all(
    classIds.map(async (id) => (await teacher.api.getClass({ params: { id } })).planVersions.at(-1)),
  );
}

/** Queries `planVersions` when `text` is given, and otherwise approves them. */
export function reviewPlanFixture(admin, planVersions, text = undefined) {
  const planVersionIds = planVersions.map(({ id }) => id);
  return admin.api.reviewPlans({
    body: { planVersionIds, decision: text === undefined ? 'approve' : 'query', text },
  });
}
