import { expect } from '@playwright/test';

/** Locates a control on the current screen; a string `name` must match exactly. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).and(page.locator(':not([inert] *)'));
}

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await page.getByLabel(label, { exact: true }).fill(text);
}

export async function chooseOption(page, fieldLabel, optionName) {
  await getControl(page, new RegExp(`^${fieldLabel}: `)).click();
  await getControl(page, optionName, 'radio').click();
  await expect(getControl(page, optionName, 'radio')).toBeHidden();
}
