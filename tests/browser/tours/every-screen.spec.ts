import { SAMPLE_TIME, setUpSampleCompany } from '#tests/support/sample-company';
import { test } from '../support/fixtures';
import { enlargeText } from '../support/layout';
import { billingStops, doorCashStops } from './billing';
import { customerStops, officeStops, outreachStops, staffStops, todayStops } from './desk';
import { applicantStops, deactivatedStops, newcomerStops, nurseStops, visitorStops } from './nurse';
import { nursePayStops, ownerPayStops } from './pay';
import { expectSoundStop } from './stops';

// An error in the console fails these tests too, as it does every browser test.
test.use({ serverOptions: { now: SAMPLE_TIME } });

const looks = {
  'at 320 px with 200% text': { screen: 'small', language: 'vi', before: enlargeText },
  'in iOS mode on a laptop, in English and dark': {
    mode: 'ios',
    screen: 'laptop',
    language: 'en',
    colorScheme: 'dark',
  },
};

/** The people of a tour share one sample company, which takes a while to make. */
const tours = {
  'A visitor’s and an applicant’s': [
    [null, visitorStops],
    ['applicant', applicantStops],
    ['newcomer', newcomerStops],
  ],
  'A nurse’s': [
    ['nurse', nurseStops],
    ['nurse', deactivatedStops],
  ],
  'The desk’s daily': [['coordinator', todayStops]],
  'The desk’s customer': [['coordinator', customerStops]],
  'The desk’s outreach': [['coordinator', outreachStops]],
  'The desk’s staff': [['coordinator', staffStops]],
  'The billing': [
    ['coordinator', billingStops],
    ['nurse', doorCashStops],
  ],
  'The pay': [
    ['coordinator', ownerPayStops],
    ['nurse', nursePayStops],
  ],
  'The desk’s office': [['coordinator', officeStops]],
};

for (const [title, legs] of Object.entries(tours)) {
  for (const [look, options] of Object.entries(looks)) {
    test(`${title} screens and dialogs fit and are accessible ${look}`, async ({
      server,
      open,
    }) => {
      test.slow();
      const people = await setUpSampleCompany(server);

      for (const [role, stopsOf] of legs) {
        const stops = await stopsOf(people, options.language);
        const page = await open(people[role], stops[0].path, options);
        for (const stop of stops) await test.step(stop.path, () => expectSoundStop(page, stop));
        await page.close();
      }
    });
  }
}
