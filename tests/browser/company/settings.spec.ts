import { box, button, checkbox, link, toast, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('turning a province on offers its districts', async ({ company, open }) => {
  const page = await open(company.coordinator, '/coordinator/settings');
  await link(page, 'Sửa').click();
  await box(page, 'Điện thoại văn phòng').fill('1900 1234');
  await checkbox(page, 'Hà Nội').click();
  await expectAccessible(page);
  await button(page, 'Lưu').click();
  await expect(page.getByText('TP. Hồ Chí Minh, Hà Nội')).toBeVisible();
  expect(await company.anonymous.call('getCompany')).toMatchObject({ officePhone: '19001234' });

  await link(page, 'Điều dưỡng').click();
  await link(page, 'Thêm điều dưỡng').click();
  await button(page, /Khu vực nhận ca/).click();
  await expect(checkbox(page, 'Hoàn Kiếm Hà Nội')).toBeAttached();
  await expectAccessible(page);
});

test('coordinators are added and removed, all but the last', async ({ company, open }) => {
  const page = await open(company.coordinator, '/coordinator/settings');
  async function remove(name) {
    await button(page, name).click();
    await button(page, 'Xóa điều phối viên').click();
    await button(page.getByRole('alertdialog'), 'Xóa điều phối viên').click();
  }
  await expectAccessible(page);
  await button(page, 'Thêm điều phối viên').click();
  await box(page, 'Họ và tên').fill('Lê Thị Mai');
  await box(page, 'Số điện thoại').fill('0987654321');
  await box(page, 'Số điện thoại').press('Enter');
  await button(page, 'Xong').click();

  await remove(/Lê Thị Mai/);
  await expect(button(page, /Lê Thị Mai/)).toHaveCount(0);
  await remove(/Phạm Thu Hương/);
  await expect(toast(page)).toContainText('Công ty cần ít nhất một chủ công ty đã đặt mật khẩu.');
});

test('an applicant who calls about her password gets a code', async ({ company, open }) => {
  const { phone, id } = await company.addApplicant();
  const page = await open(company.coordinator, '/coordinator/settings', { screen: 'small' });
  await button(page, /Trợ giúp đăng nhập/).click();
  await box(page, 'Số đăng nhập hoặc số liên hệ').fill('0999999999');
  await button(page, 'Tìm tài khoản').click();
  await expect(topDialog(page)).toContainText('Không có tài khoản nào');
  await box(page, 'Số đăng nhập hoặc số liên hệ').fill(phone);
  await button(page, 'Tìm tài khoản').click();
  await button(page, /Cấp mã đăng nhập/).click();
  await button(page, 'Cấp mã đăng nhập').click();

  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();
  expect(
    await company.anonymous.call('redeemCode', { body: { phone, code, password: 'mật khẩu dài' } }),
  ).toMatchObject({ id });
});
