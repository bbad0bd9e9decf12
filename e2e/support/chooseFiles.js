/**
 * Presses the button that opens a fake picker and chooses `files`: paths, or Playwright's
 * `{ name, mimeType, buffer }` objects.
 */
export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await chooser.setFiles(files);
}
