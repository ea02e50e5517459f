import type { Page } from '@playwright/test';
import type { Language } from '#types/accounts/account';
import { alertMessages } from '#shared/messages/care/alerts';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { navigationMessages } from '#shared/messages/core/navigation';
import { nurseCustomerMessages } from '#shared/messages/customers/own-list';
import { leaveMessages } from '#shared/messages/leave/leave';
import { profileMessages } from '#shared/messages/nurses/profile';
import { offerMessages } from '#shared/messages/offers/offers';
import { syncMessages } from '#shared/messages/outbox/sync';
import { sessionMessages } from '#shared/messages/sessions/own';
import { workMessages } from '#shared/messages/work/work';
import { shoot, type Studio, tap } from './studio';

type Strips = Record<'customers' | 'profile' | 'visit', Buffer[]>;

export async function nurseScreens({ open, language }: Studio): Promise<Strips> {
  const page = await open('nurse', '/nurse/offers');
  return {
    customers: await customerScreens(page, language),
    profile: await profileScreens(page, language),
    visit: await sessionScreens(page, language),
  };
}

async function customerScreens(page: Page, language: Language): Promise<Buffer[]> {
  const offers = await shoot(page, offerMessages[language].fits);
  await page.goto('/nurse/customers');
  const list = await shoot(page, navigationMessages[language].customers);
  await page.locator('app-customer-row').first().click();
  await page.locator('canvas').first().waitFor();
  return [offers, list, await shoot(page, nurseCustomerMessages[language].sessions)];
}

async function profileScreens(page: Page, language: Language): Promise<Buffer[]> {
  const words = profileMessages[language];
  await page.goto('/nurse/profile');
  const profile = await shoot(page, words.districts);
  await tap(page, words.leave);
  await tap(page, leaveMessages[language].report);
  const leave = await shoot(page, leaveMessages[language].send);
  await page.goto('/nurse/work');
  return [profile, leave, await shoot(page, workMessages[language].byService)];
}

async function sessionScreens(page: Page, language: Language): Promise<Buffer[]> {
  const words = sessionMessages[language];
  const { readings } = outcomeMessages[language];
  await page.goto('/nurse/schedule');
  const schedule = await shoot(page, words.start);

  await tap(page, words.start);
  await tap(page, words.complete);
  await page.getByLabel(readings.babyWeightG).fill('3310');
  await page
    .getByLabel(readings.babyTempC)
    .first()
    .fill(language === 'vi' ? '38,5' : '38.5');
  await page.getByRole('heading', { level: 1 }).click();
  const fever = await shoot(page, alertMessages[language].callCoordinator);

  await page.getByLabel(readings.babyTempC).first().fill('37');
  await page.context().setOffline(true);
  await tap(page, words.saveAndComplete);
  return [schedule, fever, await shoot(page, syncMessages[language].states.waiting)];
}
