import { defineMessages } from '../define';

export const growthMessages = defineMessages({
  vi: {
    heading: (baby: string) => `${baby}: cân nặng và thân nhiệt`,
    empty: 'Biểu đồ sẽ hiện sau lần cân hoặc đo đầu tiên.',
    fromBirth: (percent: string) => `${percent}% so với lúc sinh`,
    weightChart: 'Biểu đồ cân nặng. Số liệu có trong bảng bên dưới.',
    temperatureChart: 'Biểu đồ thân nhiệt. Số liệu có trong bảng bên dưới.',
    weightByAge: 'Cân nặng (kg) theo ngày tuổi',
    weightByDate: 'Cân nặng (kg)',
    temperature: 'Thân nhiệt (°C)',
    bands:
      'Vùng màu là bách phân vị 3–97 và 15–85, nét đứt là trung vị, theo Chuẩn tăng trưởng trẻ em của WHO. Chuẩn này dành cho trẻ sinh đủ tháng.',
    noBands: 'Cần giới tính và ngày sinh của bé để so với chuẩn của WHO.',
    table: 'Bảng số đo',
    day: 'Ngày',
    atBirth: 'Lúc sinh',
    grams: 'Gam',
    change: 'So với sinh',
    zScore: 'Điểm z',
    degrees: '°C',
  },
  en: {
    heading: (baby: string) => `${baby}: weight and temperature`,
    empty: 'The chart appears after the first measurement.',
    fromBirth: (percent: string) => `${percent}% from birth weight`,
    weightChart: 'Weight chart. Its figures are in the table below.',
    temperatureChart: 'Temperature chart. Its figures are in the table below.',
    weightByAge: 'Weight (kg) by age in days',
    weightByDate: 'Weight (kg)',
    temperature: 'Temperature (°C)',
    bands:
      'The bands are percentiles 3–97 and 15–85, and the dashed line the median, of the WHO Child Growth Standards. They are for babies born at term.',
    noBands: 'WHO’s bands need the baby’s sex and birth date.',
    table: 'Table of measurements',
    day: 'Day',
    atBirth: 'At birth',
    grams: 'Grams',
    change: 'From birth',
    zScore: 'z-score',
    degrees: '°C',
  },
});
