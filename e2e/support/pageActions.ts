/** A string `name` also matches a label that continues with details after a comma. */
export function pressControl(page, role, name) {
  const pattern = typeof name === 'string' ? new RegExp(`^${name}(,|$)`) : name;
  return page.getByRole(role, { name: pattern }).first().click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

/** Replaces the text of each field, given as `{ label: text }`. */
export async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** Presses Save and waits until the form has closed. */
export async function saveForm(page) {
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Save', exact: true }).waitFor({ state: 'hidden' });
}

/** Starts and ends on the Garage. */
export async function addVehicle(page, textsByLabel) {
  await pressButton(page, 'Add vehicle');
  await fillFields(page, { Name: 'Blue hatch', Odometer: '42000', ...textsByLabel });
  await saveForm(page);
}

/** Starts and ends on the Log. */
export async function addFuelEntry(page, textsByLabel) {
  await pressButton(page, 'Fill-up');
  await fillFields(page, textsByLabel);
  await saveForm(page);
}

/** Presses a button that opens a file chooser and answers it with `files`. */
export async function chooseFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

export function scrollToText(page, text) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}
