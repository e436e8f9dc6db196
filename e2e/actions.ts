import { readLatestCode } from '@pora/dev/scenarios/users';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const getSummary = (page) => page.getByTestId('meeting-summary');
export const openTab = (page, name) => page.getByRole('tab', { name }).tap();
export const chooseSegment = (page, name) => page.getByRole('radio', { name }).tap();
export const confirmSheet = (page, name) => getButton(page.getByRole('dialog'), name).tap();

export function listShownRanges(page) {
  return page
    .getByRole('application')
    .getByRole('img')
    .evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
}

export async function signInByEmail(page, inbox, email) {
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Email me a code').tap();
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(readLatestCode(inbox, email));
}

/** Three taps and a title, starting on the Dashboard. */
export async function findTimes(page, title, contactName) {
  await getButton(page, 'New meeting').tap();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('checkbox', { name: contactName }).tap();
  await getButton(page, 'Find times').tap();
}

export async function allowGoogleAccess(page, buttonName, email) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, buttonName).tap(),
  ]);
  await popup.getByLabel('Account').fill(email);
  await getButton(popup, 'Allow').click();
}
