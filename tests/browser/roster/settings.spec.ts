import { controlsOf, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('turning a province on offers its districts', async ({ company, open }) => {
  const page = await open(company.coordinator, '/coordinator/settings');
  const { box, button, link, checkbox } = controlsOf(page);
  await link('Sửa').click();
  await box('Điện thoại văn phòng').fill('1900 1234');
  await checkbox('Hà Nội').check();
  await expectAccessible(page);
  await button('Lưu').click();
  await expect(page.getByText('TP. Hồ Chí Minh, Hà Nội')).toBeVisible();
  expect(await company.anonymous.call('getCompany')).toMatchObject({ officePhone: '19001234' });

  await link('Điều dưỡng').click();
  await link('Thêm điều dưỡng').click();
  await button(/Khu vực nhận ca/).click();
  await expect(checkbox('Hoàn Kiếm Hà Nội')).toBeAttached();
  await expectAccessible(page);
});

test('coordinators are added and removed, all but the last', async ({ company, open }) => {
  const page = await open(company.coordinator, '/coordinator/settings');
  const { box, button } = controlsOf(page);
  async function remove(name) {
    await button(name).click();
    await button('Xóa điều phối viên').click();
    await controlsOf(page.getByRole('dialog', { name: /^Xóa/ }))
      .button('Xóa điều phối viên')
      .click();
  }
  await expectAccessible(page);
  await button('Thêm điều phối viên').click();
  await box('Họ và tên').fill('Lê Thị Mai');
  await box('Số điện thoại').fill('0987654321');
  await box('Số điện thoại').press('Enter');
  await button('Xong').click();

  await remove(/Lê Thị Mai/);
  await expect(button(/Lê Thị Mai/)).toHaveCount(0);
  await remove(/Phạm Thu Hương/);
  await expect(topDialog(page)).toContainText('Công ty cần ít nhất một điều phối viên.');
});

test('an applicant who calls about her password gets a code', async ({ company, open }) => {
  const { phone, id } = await company.addApplicant();
  const page = await open(company.coordinator, '/coordinator/settings', { screen: 'small' });
  const { box, button } = controlsOf(page);
  await button(/Trợ giúp đăng nhập/).click();
  await box('Số đăng nhập').fill('0999999999');
  await button('Tìm tài khoản').click();
  await expect(topDialog(page)).toContainText('Không có tài khoản nào');
  await box('Số đăng nhập').fill(phone);
  await button('Tìm tài khoản').click();
  await button(/Cấp mã đăng nhập/).click();
  await button('Cấp mã đăng nhập').click();

  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();
  expect(
    await company.anonymous.call('redeemCode', { body: { phone, code, password: 'mật khẩu dài' } }),
  ).toMatchObject({ id });
});
