import fs from 'node:fs';
import { newSession } from '#tests/support/company';
import { uploadPhoto } from '#tests/support/photos';
import { csvOf, customerRows } from '#tests/support/sheets';
import { chooseFile } from '../spreadsheets/steps';
import { button } from '../support/controls';
import { expect, test } from '../support/fixtures';
test('look', async ({ company, open }) => {
  test.setTimeout(150000);
  const nurse = await company.addNurse({ availableDays: [1,2,3,4,5] });
  await company.coordinator.call('importCustomers', { file: csvOf(customerRows([{}])), query: { commit: true } });
  const file = csvOf([...customerRows([{ 'Ngày bắt đầu': '9/1', 'Địa chỉ':'9 Lê Lợi', Giá: '5' }, { 'Tên mẹ': 'Vũ Ngọc Diệp', 'Dịch vụ': 'Tắm bé + chăm mẹ', 'Tên bé':'Na & Bi', 'Điều dưỡng': 'Lan', 'Số điện thoại':'0912000007 - 0987000007 (chồng)' }, {'Tên mẹ':'Lê Mai','Ngày sinh bé':'1/2/1994'}]), [], ['Người lập bảng']]);
  const page = await open(company.coordinator, '/coordinator/imports');
  await chooseFile(page, file);
  await expect(page.getByText('Vũ Ngọc Diệp').first()).toBeVisible();
  for (const [width,height] of [[1280,1500],[320,2500]]) { await page.setViewportSize({width,height}); await page.waitForTimeout(700); await page.screenshot({path:`/tmp/imports-p${width}.png`}); }
  const c = await company.addCustomer({ motherName:'Trần Thu Hà', phone:'0912345678', babyName:'Bông', contactName:'anh Nam', contactPhone:'+821055500123', nurse, sessions:[newSession('09:00'), newSession('14:00')] });
  await company.doSession(nurse, c.sessions[0], { babyWeightG: 3200, babyTempC: 38.4, motherNotes:'Bé ngoan', photoUrl: await uploadPhoto(nurse) });
  const p2 = await open(company.coordinator, '/coordinator/customers/'+c.id);
  await p2.setViewportSize({width:390,height:1900}); await button(p2,'Dữ liệu cá nhân').click(); await p2.waitForTimeout(900); await p2.screenshot({path:'/tmp/imports-c.png'});
  await p2.goto('about:blank'); await p2.setContent(String(await company.coordinator.call('exportFamily',{params:c,query:{format:'page'}}))); await p2.screenshot({path:'/tmp/imports-h.png'});
});
