import { needingAttention, SAMPLE_TIME, setUpSampleCompany } from '#tests/support/sample-company';
import { at } from '#tests/support/server';
import { expect, expectAccessible, test } from './support/fixtures';
import { enlargeText, sidewaysOverflow } from './support/layout';

// An error in the console fails these tests too, as it does every browser test.
test.use({ serverOptions: { now: SAMPLE_TIME } });

const looks = {
  'at 320 px with 200% text': { screen: 'small', language: 'vi', before: enlargeText },
  'on a laptop in English and dark': { screen: 'laptop', language: 'en', colorScheme: 'dark' },
};

const under = (root, paths) => paths.map((path) => `${root}/${path}`);

function visitorScreens() {
  const forms = under('/welcome', ['sign-in', 'register', 'code', 'set-up']);
  return ['/welcome', ...forms, '/privacy', '/delete-account'];
}

function applicantScreens() {
  return ['/applicant/status', '/account'];
}

async function nurseScreens({ nurse }) {
  const { items } = await nurse.call('listSessions', {
    query: { from: at('00:00'), to: at('23:59') },
  });
  const done = items.find(({ status }) => status === 'completed');
  const [next, later] = items.filter(({ status }) => status === 'scheduled');
  await nurse.call('startSession', { params: next, body: {} });
  return under('/nurse', [
    ...['schedule', 'offers', 'customers', 'profile', 'profile/edit', 'leave', 'work', 'sync'],
    `customers/${next.customerId}`,
    `sessions/${next.id}`,
    `sessions/${next.id}/complete`,
    `sessions/${later.id}/problem`,
    `sessions/${done.id}/correct`,
  ]);
}

async function deactivatedScreens({ coordinator, nurse }) {
  await coordinator.call('deactivateNurse', { params: { id: nurse.id } });
  return ['/nurse/inactive'];
}

async function schedulingScreens({ coordinator }) {
  const { customer } = await needingAttention(coordinator, 'urgent_alert');
  const { visit } = await needingAttention(coordinator, 'missed');
  const { heldReportId } = await needingAttention(coordinator, 'held_report');
  const { leave } = await needingAttention(coordinator, 'nurse_on_leave');
  return under('/coordinator', [
    ...['today', 'calendar', 'customers', 'customers/new', 'planner/fill', 'more'],
    `customers/${customer.id}`,
    `customers/${customer.id}/edit`,
    `sessions/${visit.id}`,
    `held-reports/${heldReportId}`,
    `planner/cover?nurseId=${leave.nurseId}&firstDay=${leave.firstDay}&lastDay=${leave.lastDay}`,
  ]);
}

async function officeScreens({ coordinator, nurse }) {
  const { applicationId } = await needingAttention(coordinator, 'new_application');
  const { items: closures } = await coordinator.call('listClosures');
  return under('/coordinator', [
    ...['applications', 'nurses', 'nurses/new', 'imports', 'reports', 'reports/unassigned'],
    ...['closures', 'settings', 'settings/company'],
    `applications/${applicationId}`,
    `nurses/${nurse.id}`,
    `nurses/${nurse.id}/edit`,
    `reports/${nurse.id}`,
    `closures/${closures[0].id}`,
  ]);
}

const tours = [
  { title: "A visitor's", screensOf: visitorScreens },
  { title: "An applicant's", role: 'applicant', screensOf: applicantScreens },
  { title: "A new applicant's", role: 'newcomer', screensOf: () => ['/applicant/form'] },
  { title: "A nurse's", role: 'nurse', screensOf: nurseScreens },
  { title: "A deactivated nurse's", role: 'nurse', screensOf: deactivatedScreens },
  { title: "A coordinator's scheduling", role: 'coordinator', screensOf: schedulingScreens },
  { title: "A coordinator's office", role: 'coordinator', screensOf: officeScreens },
];

async function expectSoundScreen(page, path) {
  if (!page.url().endsWith(path)) await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('app-search-progress')).toHaveCount(0);
  await expectAccessible(page);
  expect(await sidewaysOverflow(page)).toEqual([]);
  // A screen that sent her elsewhere would otherwise pass unseen.
  expect(page.url()).toContain(path);
}

for (const { title, role, screensOf } of tours) {
  for (const [look, options] of Object.entries(looks)) {
    test(`${title} screens fit and are accessible ${look}`, async ({ server, open }) => {
      test.slow();
      const people = await setUpSampleCompany(server);
      const paths = await screensOf(people);
      const page = await open(people[role], paths[0], options);

      for (const path of paths) {
        await test.step(path, () => expectSoundScreen(page, path));
      }
    });
  }
}
