import { expect, test } from 'vitest';

import { createFileFixture } from '../support/file-fixture';
import { createDocx } from '../support/sample-files';
import { useTestServer } from '../support/use-test-server';

const { submitFile, admin } = await createFileFixture(await useTestServer());
const RUN = '<w:r><w:t>Week 4</w:t></w:r>';

test.each([
  ['a field', `<w:fldSimple w:instr=" IF 2 > 1 ">${RUN}</w:fldSimple>`, 'Week 4'],
  ['custom markup', `<w:customXml w:element="week"><w:customXmlPr/>${RUN}</w:customXml>`, 'Week 4'],
  ['a direction override', `<w:dir w:val="ltr"><w:bdo w:val="ltr">${RUN}</w:bdo></w:dir>`, 'Week 4'],
  [
    'ruby',
    '<w:r><w:ruby><w:rubyPr/><w:rt><w:r><w:t>さんすう</w:t></w:r></w:rt><w:rubyBase><w:r><w:t>算数</w:t></w:r></w:rubyBase></w:ruby></w:r>',
    '算数',
  ],
  ['a carriage return', '<w:r><w:t>1</w:t><w:cr/><w:t>2</w:t></w:r>', '1<br />2'],
  ['a positional tab', '<w:r><w:t>1</w:t><w:ptab w:alignment="right"/><w:t>2</w:t></w:r>', '1\t2'],
  ['the end of a right-to-left section', `<w:pPr><w:sectPr><w:bidi/></w:sectPr></w:pPr>${RUN}`, 'Week 4'],
])('the preview keeps the text of a paragraph with %s', async (_description, contentXml, expectedHtml) => {
  const { id } = await submitFile('plan.docx', await createDocx(`<w:p>${contentXml}</w:p>`));
  expect(await admin.api.getDocxPreview({ params: { id } })).toEqual({
    html: `<p dir="auto">${expectedHtml}</p>`,
    omittedContent: [],
  });
});
