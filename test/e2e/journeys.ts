// The end-to-end tests check the outcome of these journeys, and the benchmark counts their input.
import type { AppDriver, DownloadedFile } from './AppDriver';

interface Site {
  projectName: string;
  siteAddress: string;
  client: string;
}

export const FIRST_SITE: Site = {
  projectName: 'Mill Lane Primary',
  siteAddress: '12 Mill Lane, Leeds',
  client: 'Northfield Academy Trust',
};
export const SECOND_SITE: Site = {
  projectName: 'Harbour Clinic',
  siteAddress: '3 Quay Road, Hull',
  client: 'Harbour Health',
};
export const TEMPLATE_HAZARD_COUNT = 8;

const REVIEWER_NAME = 'Sam Rivera';
const APPROVER_NAME = 'Priya Nair';

export async function acceptDisclaimer(app: AppDriver): Promise<void> {
  await app.tapControl('I understand');
  await app.getControl('New document').waitFor();
}

/** From any step of the wizard. */
export async function goToStep(app: AppDriver, stepLabel: string): Promise<void> {
  await app.tapControl('Go to step');
  const sheet = app.page.getByRole('dialog');
  await app.tapLocator(sheet.getByRole('button', { name: new RegExp(`^${stepLabel},`) }));
  await sheet.waitFor({ state: 'detached' });
}

/** From any step of the wizard. */
export async function returnToHome(app: AppDriver): Promise<void> {
  await app.getControl('Go to step').waitFor();
  await app.tapControl('Go back');
  await app.getControl('Generate PDF').waitFor();
  await app.tapControl('Go back');
}

/** Rates the open hazard 16 before controls and 4 after them. */
export async function rateHazard(app: AppDriver): Promise<void> {
  await app.tapControl(/^Likelihood before controls: 4/, 'radio');
  await app.tapControl(/^Severity before controls: 4/, 'radio');
  await app.tapControl(/^Likelihood after controls: 1/, 'radio');
  await app.tapControl(/^Severity after controls: 4/, 'radio');
}

/** From Home to the New document form. */
export async function chooseRoofingTemplate(app: AppDriver): Promise<void> {
  await app.tapControl('New document');
  await app.tapControl(/^Choose a template/);
  await app.tapLocator(app.page.getByRole('dialog').getByRole('button', { name: /^Flat roof repair/ }));
  await app.tapControl('Use template');
}

/** Requires the focus in "Project name". */
export async function enterSite(app: AppDriver, site: Site): Promise<void> {
  await app.typeInFocusedField('Project name', site.projectName);
  await app.pressReturnKey();
  await app.typeInFocusedField('Site address', site.siteAddress);
  await app.pressReturnKey();
  await app.typeInFocusedField('Client', site.client);
}

export async function enterSigners(app: AppDriver): Promise<void> {
  await app.typeInField('Reviewer name', REVIEWER_NAME);
  await app.typeInField('Approver name', APPROVER_NAME);
}

async function approveAndSharePdf(app: AppDriver): Promise<DownloadedFile> {
  await app.tapControl('Approve');
  await app.tapControl('Approve and lock');
  return app.tapToDownload('Share PDF');
}

/** From Home to a shared, Approved PDF with every hazard of the template rated. */
export async function issueFromTemplate(app: AppDriver): Promise<DownloadedFile> {
  await chooseRoofingTemplate(app);
  await enterSite(app, FIRST_SITE);
  await app.tapControl('Create');

  await goToStep(app, 'Risk assessment');
  await app.tapLocator(app.page.getByRole('button', { name: /, Not rated$/ }).first());
  for (let hazardNumber = 1; hazardNumber <= TEMPLATE_HAZARD_COUNT; hazardNumber++) {
    await app.page.getByText(`Hazard ${hazardNumber} of ${TEMPLATE_HAZARD_COUNT}`).waitFor();
    await rateHazard(app);
    await app.tapControl(hazardNumber < TEMPLATE_HAZARD_COUNT ? 'Next hazard' : 'Done');
  }
  await app.tapControl('Mark the rest N/A');
  await app.tapControl('Mark N/A');

  await app.tapControl('Review & approve');
  await enterSigners(app);
  return approveAndSharePdf(app);
}

/** From Home, after `issueFromTemplate`, to a shared, Approved PDF of the same job at `SECOND_SITE`. */
export async function issueDuplicate(app: AppDriver): Promise<DownloadedFile> {
  await app.tapControl(/^Flat roof repair.*Approved/);
  await app.tapControl('Duplicate');
  await app.tapLocator(app.getField('Project name'));
  await enterSite(app, SECOND_SITE);
  await app.tapControl('Create');

  await goToStep(app, 'Review & approve');
  await app.tapControl(`Use ${REVIEWER_NAME} as reviewer`);
  await app.tapControl(`Use ${APPROVER_NAME} as approver`);
  return approveAndSharePdf(app);
}
