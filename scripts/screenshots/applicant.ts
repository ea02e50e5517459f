import { welcomeMessages } from '#shared/messages/accounts/welcome';
import { applicationFormMessages } from '#shared/messages/applications/form';
import { statusMessages } from '#shared/messages/applications/status';
import { hiringMessages } from '#shared/messages/applications/terms';
import { shoot, type Studio, tap } from './studio';

export async function applicantScreens({ open, language }: Studio): Promise<{ apply: Buffer[] }> {
  const visitor = await open(null, '/welcome');
  const welcome = await shoot(visitor, welcomeMessages[language].services);

  const newcomer = await open('newcomer', '/applicant/status');
  await tap(newcomer, statusMessages[language].edit);
  const { training } = applicationFormMessages[language];
  await newcomer.locator('app-photo-upload-field img').waitFor();
  await newcomer.getByText(training).evaluate((heading) => heading.scrollIntoView());
  const form = await shoot(newcomer, training);

  const applicant = await open('applicant', '/applicant/status');
  const status = await shoot(applicant, hiringMessages[language].modes.office);
  return { apply: [welcome, form, status] };
}
