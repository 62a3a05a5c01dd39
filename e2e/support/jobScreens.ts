import { jobFields } from '@/tests/support/firm';
import { JOB_FIELD_LABELS } from '@/domain/timeline';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Screens further down the stack stay in the document, hidden. */
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const statusOn = (page) => shown(page, 'job-status');
export const cardsOn = (page) => shown(page, 'job-card');
export const attemptsOn = (page) => shown(page, 'attempt');

export const fieldOn = (page, name) => page.getByRole('textbox', { name: JOB_FIELD_LABELS[name] });

export async function fillJobForm(page, fields = jobFields()) {
  for (const [name, value] of Object.entries(fields)) await fieldOn(page, name).fill(value);
}

export async function createJobOn(page, fields?) {
  await button(page, 'Create job').first().click();
  await fillJobForm(page, jobFields(fields));
  await button(page, 'Save job').click();
  await statusOn(page).waitFor();
}

export async function assignOn(page, { name }) {
  await button(page, 'Assign').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function logAttemptOn(page, outcome) {
  await button(page, 'Log attempt').click();
  await page.getByRole('radio', { name: outcome }).click();
  await button(page, 'Save attempt').click();
  await statusOn(page).waitFor();
}

export const bannerOn = (page, name) => page.getByRole('alert').getByRole('button', { name });

export async function fillOn(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) await page.getByRole('textbox', { name }).fill(text);
}

export async function confirmOn(page, label) {
  await button(page.getByRole('dialog'), label).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
