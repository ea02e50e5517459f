import { addApplication } from '#tests/support/applications';
import { DISTRICT_1 } from '#tests/support/company';
import { box, button, checkbox, link, row, shown, topDialog } from '../support/controls';
import { expect, test } from '../support/fixtures';

const cardOf = (page, name) => page.getByRole('article', { name });

test('Today finds a nurse, and shows her licence and the skill that she added', async ({
  company,
  open,
}) => {
  const { applicant } = await addApplication(company, { status: 'contracted' });
  await applicant.call('updateProfile', { body: { skills: ['newborn_bath', 'duct_clearing'] } });
  const page = await open(company.coordinator);
  const skill = cardOf(page, /tự thêm kỹ năng: Thông tia sữa/);
  await expect(skill).toContainText('Chưa nhận: bộ dụng cụ thông tắc tia sữa');
  await button(skill, 'Đồng ý').click();
  await expect(skill).toBeHidden();

  await page.getByRole('searchbox').fill('hue');
  await row(page, 'Đặng Thị Huệ').click();
  await expect(link(page, 'Hồ sơ ứng tuyển và bằng cấp')).toBeVisible();
  await link(page, 'Sửa').click();
  await box(page, /^Số giấy phép hành nghề/).fill('012345/HCM-GPHN');
  await box(page, /^Giấy phép hết hạn ngày/).fill('20/02/2027');
  await button(page, 'Lưu').click();
  await expect(shown(page, 'Sắp hết hạn')).toBeVisible();
  await page.goto('/coordinator/today');
  await expect(cardOf(page, /^Giấy phép của .*Huệ sắp hết hạn/)).toContainText('còn 46 ngày');
});

test('the applicant sees the training that the office sets', async ({ company, open }) => {
  const { applicant, application } = await addApplication(company, { status: 'interviewed' });
  const desk = await open(company.coordinator, `/coordinator/applications/${application.id}`);
  await button(desk, 'Hẹn lịch đào tạo').click();
  await box(topDialog(desk), 'Địa chỉ').fill('7 Kỳ Đồng, lầu 2');
  await button(topDialog(desk), 'Lưu và báo ứng viên').click();
  await expect(button(desk, 'Dời lịch đào tạo')).toBeVisible();

  const phone = await open(applicant);
  await expect(phone.locator('app-training-panel')).toContainText(/08:00\s*7 Kỳ Đồng, lầu 2/);
});

test('the roster is filtered by skill, and by one of the districts that the company has picked', async ({
  company,
  open,
}) => {
  await company.addNurse({
    fullName: 'Lê Thị Mai',
    skills: ['duct_clearing'],
    districts: [DISTRICT_1],
  });
  await company.addNurse({ fullName: 'Võ Kim Chi', skills: ['duct_clearing'] });
  await company.addNurse();
  const page = await open(company.coordinator, '/coordinator/settings/company');
  await button(page, /^Quận\/huyện phục vụ/).click();
  for (const name of ['Quận 1', 'Quận 3']) await checkbox(topDialog(page), name).click();
  await button(topDialog(page), /^Xong/).click();
  await button(page, 'Lưu').click();
  await expect(page.locator('app-settings-page')).toContainText('Quận 1, Quận 3');

  await page.goto('/coordinator/nurses');
  const names = page.locator('app-roster-page ion-item');
  await button(page, 'Kỹ năng').click();
  await button(topDialog(page), 'Thông tia sữa').click();
  await expect(names).toHaveText([/Chi/, /Mai/]);
  await button(page, 'Khu vực').click();
  await expect(topDialog(page).locator('ion-item')).toHaveText([/Quận 1/, /Quận 3/]);
  await button(topDialog(page), 'Quận 1').click();
  await expect(names).toHaveText([/Mai/]);
});
