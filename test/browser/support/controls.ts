export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true });
}

export function openMenuPage(page, name) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}

/** Waits for the button named `submitLabel`, fills the fields by label, and presses it. */
export async function submitForm(page, submitLabel, valuesByLabel) {
  const submitButton = getButton(page, submitLabel);
  await submitButton.waitFor();
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).filter({ visible: true }).fill(value);
  }
  await submitButton.click();
}
