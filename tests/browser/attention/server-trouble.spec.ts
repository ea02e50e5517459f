import { card } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const diskSpace = async () => ({ freeBytes: 2_550 * 1024 ** 2, totalBytes: 100e9 });
test.use({ serverOptions: { services: { diskSpace } } });

test('Today tells the owner that the disk is running low, and what to do', async ({
  company,
  open,
}) => {
  const page = await open(company.coordinator);
  await expect(card(page, 'Ổ đĩa máy chủ sắp đầy')).toContainText(
    /Còn trống 2,5 GB.*tăng dung lượng/,
  );
  await expectAccessible(page);
});
