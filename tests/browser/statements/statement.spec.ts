import { csvOf } from '#tests/support/sheets';
import { statementRows } from '#tests/support/statements';
import { chooseFile } from '../spreadsheets/steps';
import { button, card, row, tab, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('a coordinator settles a statement, and the same file again adds nothing', async ({
  company,
  open,
}) => {
  const { coordinator } = company;
  const ha = await company.addCustomer({ motherName: 'Trần Thu Hà' });
  const accountOf = () => coordinator.call('getCustomerAccount', { params: ha });
  await coordinator.call('adjustCharge', {
    params: ha,
    body: { amount: 2_000_000, reason: 'Gói' },
  });
  await coordinator.call('addPayment', {
    params: ha,
    body: { amount: 300_000, method: 'transfer' },
  });
  const { paymentCode } = await accountOf();
  const file = csvOf(
    statementRows([
      { amount: 500_000, message: paymentCode },
      { amount: 300_000, message: `dat coc ${paymentCode}` },
      { amount: 200_000, message: 'TRAN THU HA chuyen tien' },
      { amount: 100_000, message: 'ba ngoai gui' },
      { amount: 12_340, message: 'tra lai tien gui' },
    ]),
  );
  const page = await open(coordinator, '/coordinator/statement');
  await chooseFile(page, file);

  await button(card(page, 'dat coc'), 'Chính là khoản đó').click();
  await expect(card(page, 'dat coc').getByRole('link', { name: 'Mở hồ sơ' })).toBeVisible();
  await expectAccessible(page);
  await button(card(page, 'chuyen tien'), 'Ghi cho khách này').dblclick();
  await button(card(page, 'ba ngoai'), 'Tìm khách').click();
  await row(topDialog(page), 'Trần Thu Hà').click();
  await expect(topDialog(page)).toContainText('còn nợ 1.500.000');
  await button(topDialog(page), 'Ghi cho khách này').click();
  await expect(card(page, 'ba ngoai')).toContainText('Đã ghi');
  await button(card(page, 'tra lai'), 'Không phải của khách').click();
  await expect(tab(page, 'Cần chọn 0')).toBeVisible();
  await button(page, /Ghi 1 khoản khớp mã/).click();
  await expect(tab(page, 'Xong 5')).toBeVisible();

  await button(page, 'Chọn lại').click();
  await chooseFile(page, file);
  await expect(tab(page, 'Xong 5')).toHaveAttribute('aria-selected', 'true');
  expect((await accountOf()).paid).toBe(1_100_000);
});
