import { newSession } from '#tests/support/company';
import { jpeg } from '#tests/support/photos';
import { box, button, checkbox, radio, row, shown, tab } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('the list is searched without accents, and a reload keeps search and filter', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  await company.addCustomer({ motherName: 'Đặng Thị Huệ', sessions: [newSession('09:00')], nurse });
  await company.addCustomer({ motherName: 'Đặng Mỹ Huệ' });
  await company.addCustomer({ motherName: 'Lê Minh Anh' });
  const page = await open(company.coordinator, '/coordinator/customers');
  const rows = page.getByRole('main').getByRole('link', { name: /Quận 3/ });

  await page.getByRole('searchbox').fill('dang hue');
  await expect(rows).toHaveCount(2);
  await tab(page, 'Đang chăm sóc').click();
  await expect(row(page, 'Quận 3')).toHaveText([/Đặng Thị Huệ/]);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('dang hue');
  await expect(row(page, 'Quận 3')).toHaveText([/Đặng Thị Huệ/]);
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('minh anh');
  await button(page, 'Xem tất cả khách').click();
  await expect(rows).toHaveCount(3);
});

test('the form warns of a known phone, explains a short link, and keeps twins across a restart', async ({
  company,
  open,
}) => {
  await company.addCustomer({ motherName: 'Võ Kim Chi', phone: '0912345678' });
  const page = await open(company.coordinator, '/coordinator/customers/new');
  const secondBaby = page.getByRole('group', { name: 'Bé 2' });
  const link = page.getByLabel('Vị trí trên bản đồ');

  await page.getByLabel('Họ tên mẹ').fill('Võ Kim Chi');
  await page.getByLabel('Số điện thoại', { exact: true }).fill('091.234.5678');
  await expect(page.getByRole('link', { name: 'Võ Kim Chi · Chờ nhận' })).toBeVisible();
  await page.getByLabel('Địa chỉ').fill('7 Kỳ Đồng');
  await button(page, /Quận\/huyện/).click();
  await button(page, 'Quận 3').click();
  await page.getByLabel('Ngày sinh').fill('2027-01-01');
  await radio(page, 'Sinh đôi').click();
  await radio(secondBaby, 'Bé trai').click();
  await secondBaby.getByLabel('Cân nặng lúc sinh').fill('2,4');
  await link.fill('https://maps.app.goo.gl/Xy12AbCd');
  await button(page, 'Lưu và đặt lịch').click();
  await expect(page.getByText('Liên kết rút gọn không chứa tọa độ')).toBeVisible();
  await expect(secondBaby).toContainText('Hãy nhập theo gam');

  await page.reload();
  await expect(radio(secondBaby, 'Bé trai')).toBeChecked();
  await secondBaby.getByLabel('Cân nặng lúc sinh').fill('2.400');
  await link.fill('https://www.google.com/maps/@10.7812,106.6851,18z');
  await button(page, 'Lưu và đặt lịch').click();
  await expect(button(page, 'Đăng 10 ca')).toBeVisible();
  const { items } = await company.coordinator.call('listCustomers');
  expect(items.find((customer) => customer.lat)).toMatchObject({
    lat: 10.7812,
    lng: 106.6851,
    otherBabies: [{ babySex: 'male', birthWeightG: 2400, babyBirthDate: '2027-01-01' }],
  });
});

test('an abandoned draft does not give its notes and consent to the next family', async ({
  company,
  open,
}) => {
  const page = await open(company.coordinator, '/coordinator/customers/new', {
    viewport: { width: 1366, height: 768 },
  });
  const consent = checkbox(page, /Gia đình đồng ý/);
  const offerNote = page.getByRole('textbox', { name: /^Ghi chú khi đăng/ });
  const typeIn = async (name, phone) => {
    await box(page, 'Họ tên mẹ').fill(name);
    await box(page, 'Số điện thoại').fill(phone);
  };
  await expect(consent).toBeInViewport();
  await typeIn('Võ Kim Chi', '0912345678');
  await consent.click();
  await button(page, 'Sinh mổ').click();
  await page.reload();
  await expect(consent).toBeChecked();

  await typeIn('Trần Thu Hà', '0987654321');
  await expect(consent).not.toBeChecked();
  await expect(offerNote).toHaveValue('');

  await button(page, 'Lấy lại').click();
  await expect(offerNote).toHaveValue(/Sinh mổ/);
  await expect(box(page, 'Họ tên mẹ')).toHaveValue('Trần Thu Hà');
});

test('a stale save keeps what was typed and takes in the colleague’s change', async ({
  company,
  open,
}) => {
  const customer = await company.addCustomer({
    service: 'elderly_care',
    motherName: 'Trần Văn Tín',
  });
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`);
  await page.getByRole('link', { name: 'Sửa' }).click();
  await expect(page.getByLabel('Họ tên người bệnh')).toHaveValue('Trần Văn Tín');
  await expect(page.getByLabel('Tên bé')).toHaveCount(0);
  await page.getByLabel('Ghi chú chăm sóc').fill('Uống thuốc lúc 8 giờ');

  await company.coordinator.call('updateCustomer', {
    params: customer,
    body: { address: '9 Lê Lợi' },
  });
  await button(page, 'Lưu').click();
  await expect(page.getByText('Địa chỉ: 12 Đường Số 1, Bàn Cờ → 9 Lê Lợi').last()).toBeVisible();
  await expect(page.getByLabel('Ghi chú chăm sóc')).toHaveValue('Uống thuốc lúc 8 giờ');
  await button(page, 'Lưu').click();

  await expect(page.getByRole('definition').first()).toHaveText('Uống thuốc lúc 8 giờ');
  await expect(shown(page, '9 Lê Lợi, Quận 3')).toBeVisible();
});

test('an erased family keeps her counts, and nothing of hers can be changed', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const customer = await company.addCustomer({ sessions: [newSession('07:00')], nurse });
  const { url: photoUrl } = await nurse.call('uploadPhoto', { file: await jpeg() });
  await company.doSession(nurse, customer.sessions[0], { motherNotes: 'Mẹ ổn', photoUrl });
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`);
  const main = page.getByRole('main');
  await expect(page.getByRole('img', { name: 'Ảnh của ca' })).toBeVisible();

  await company.coordinator.call('eraseFamily', { params: customer });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Khách đã xóa dữ liệu' })).toBeVisible();
  await expect(main).toContainText('1/1 ca');
  await expect(main).toContainText('đã xóa dữ liệu cá nhân của khách');
  await expect(main.getByRole('button', { name: /Thêm ca|Gia hạn|Hủy khách/ })).toHaveCount(0);
  await expect(page.getByRole('link', { name: 'Sửa' })).toHaveCount(0);
});
