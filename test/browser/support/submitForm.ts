/** Waits for the button named `submitLabel`, fills the fields by label, and presses it. */
export async function submitForm(page, submitLabel, valuesByLabel) {
  const submitButton = page.getByRole('button', { name: submitLabel, exact: true });
  await submitButton.waitFor();
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
  await submitButton.click();
}
