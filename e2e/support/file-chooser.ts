/** Clicks `control` and answers the system picker that it opens with `files`. */
export async function chooseFiles(control, files) {
  const [fileChooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles(files);
}
