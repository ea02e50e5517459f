const grouped = (amount) => amount.toLocaleString('en');
const dayFirst = (day) => day.split('-').reverse().join('/');
const sides = ({ amount }, write = (figure) => figure, none = '') =>
  amount < 0 ? [write(-amount), none] : [none, write(amount)];

function titles(count) {
  const lines = [
    ['SAO KÊ TÀI KHOẢN'],
    ['Chủ tài khoản', 'CÔNG TY MẪU'],
    ['Số tài khoản', '0071000123456'],
    ['Từ ngày', '01/01/2027', 'Đến ngày', '05/01/2027'],
  ];
  return [...lines, ...Array(count - lines.length).fill([''])];
}

/** Each bank's export of `{ day, amount, message, reference }`s, as public parsers describe it. */
export const bankShapes = {
  Vietcombank: (transfers) => [
    ...titles(11),
    ['STT', 'Ngày giao dịch', 'Số tham chiếu', 'Số tiền ghi nợ', 'Số tiền ghi có', 'Mô tả'],
    ...transfers.map((one, index) => [
      index + 1,
      one.day,
      one.reference,
      ...sides(one, grouped),
      `MBVCB.3278907687.032465.${one.message}.CT tu 0123456789 toi 0071000123456`,
    ]),
    ['Tổng số', '', '', '1,000', '9,999,000', ''],
    ['Trân trọng cảm ơn quý khách đã sử dụng dịch vụ!'],
  ],
  Techcombank: (transfers) => [
    ...titles(7),
    [
      'Ngày giao dịch/Transaction date',
      'Đối tác/Remitter',
      'Diễn giải/Description',
      'Số bút toán/Reference number',
      'Nợ/Debit',
      'Có/Credit',
      'Số dư/Balance',
    ],
    ...transfers
      .toReversed()
      .map(({ day, message, reference, amount }) => [
        dayFirst(day),
        '',
        message,
        reference,
        ...(amount < 0 ? [amount, ''] : ['', amount]),
        90_000_000,
      ]),
  ],
  ACB: (transfers) => [
    ...titles(7),
    [
      'Ngày hiệu lực',
      'Ngày giao dịch',
      'Số GD',
      'Nội dung giao dịch',
      'Số tiền rút ra',
      'Số tiền gửi vào',
      'Số dư',
    ],
    ...transfers.map((one) => [
      '31/12/2026',
      `${dayFirst(one.day)} 07:15:42`,
      one.reference,
      one.message,
      ...sides(one),
      90_000_000,
    ]),
  ],
  BIDV: (transfers) => [
    ...titles(12),
    ['', 'Ngày hiệu lực', '', 'Số tham chiếu', 'Ghi nợ', '', 'Ghi có', 'Mô tả'],
    ['', 'Số dư đầu kỳ', '', '', '', '', '90,000,000', ''],
    ...transfers.map((one) => {
      const [out, came] = sides(one, grouped, '0');
      return ['', dayFirst(one.day), '', one.reference, out, '', came, one.message];
    }),
    ['', '', '', 'Cộng phát sinh', '1,000', '', '9,999,000', ''],
  ],
  MB: (transfers) => [
    ...titles(17),
    ['Ngày giao dịch', 'Bút toán', 'Phát sinh nợ', 'Phát sinh có', 'Nội dung'],
    ...transfers.map((one) => [
      `07:15:42 ${dayFirst(one.day)}`,
      one.reference,
      ...sides(one, (figure) => `${figure}.0`),
      one.message.replace(/.{7}/g, '$& '),
    ]),
  ],
  VietinBank: (transfers) => [
    ...titles(20),
    [
      'STT/No.',
      'Ngày hạch toán\nAccounting date',
      'Mô tả giao dịch/ Transaction description',
      'Nợ / Debit',
      'Có / Credit',
      'Số giao dịch/ Transaction number',
    ],
    ...transfers.map((one, index) => [
      index + 1,
      `${dayFirst(one.day).replaceAll('/', '-')} 07:15:42`,
      one.message.toLowerCase(),
      ...sides(one, (figure) => `${grouped(figure)}.00`, '0.00'),
      one.reference,
    ]),
  ],
};

const usual = { day: '2027-01-04', amount: 500_000, message: 'chuyen tien', reference: 'FT27004' };

/** A statement's rows. Each transfer says how it differs from a usual one. */
export function statementRows(transfers, bank = 'BIDV') {
  return bankShapes[bank](transfers.map((transfer) => ({ ...usual, ...transfer })));
}
