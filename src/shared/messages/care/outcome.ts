import type { ServiceType } from '#types/sessions/service';
import { defineMessages } from '../define';

type Phrases = Record<ServiceType, string[]>;

const viPhrases: Phrases = {
  newborn_bath: ['Mẹ ổn', 'Bé bú tốt', 'Rốn khô', 'Rốn đã rụng'],
  postpartum_care: ['Mẹ ổn', 'Sữa về đều', 'Căng ngực', 'Vết thương khô'],
  duct_clearing: ['Đã thông tia sữa', 'Còn cục cứng', 'Mẹ bớt đau', 'Đã hướng dẫn cho bú'],
  baby_hydro_swim: ['Mẹ ổn', 'Bé bơi ngoan', 'Bé quấy, dừng sớm'],
  hospital_patient: ['Tình trạng ổn định', 'Ăn uống được', 'Đã uống thuốc', 'Đã báo bác sĩ'],
  elderly_care: ['Tỉnh táo', 'Ăn uống được', 'Đã uống thuốc', 'Ngủ được'],
  cancer_care: ['Đỡ đau', 'Ăn uống được', 'Đã uống thuốc', 'Buồn nôn'],
};

const enPhrases: Phrases = {
  newborn_bath: ['Mother is well', 'Feeding well', 'Cord is dry', 'Cord is off'],
  postpartum_care: ['Mother is well', 'Milk is in', 'Breasts engorged', 'Wound is dry'],
  duct_clearing: ['Ducts cleared', 'A lump remains', 'Less pain', 'Showed how to latch'],
  baby_hydro_swim: ['Mother is well', 'Swam happily', 'Fussy, stopped early'],
  hospital_patient: ['Stable', 'Eating and drinking', 'Took medicines', 'Doctor informed'],
  elderly_care: ['Alert', 'Eating and drinking', 'Took medicines', 'Slept well'],
  cancer_care: ['Less pain', 'Eating and drinking', 'Took medicines', 'Nausea'],
};

/** A visit's report: filling it in, reading it and correcting it. */
export const outcomeMessages = defineMessages({
  vi: {
    readings: { babyWeightG: 'Cân nặng', babyTempC: 'Thân nhiệt' },
    ranges: { babyWeightG: 'Từ 1.000 đến 8.000 g.', babyTempC: 'Từ 34,0 đến 42,0 °C.' },
    lastTime: (value: string) => `Lần trước ${value}`,
    moveToIssues: (reading: string) => `Đo đúng ${reading}: ghi vào Vấn đề khác`,
    movedReading: (baby: string, name: string, reading: string) =>
      `${baby}: ${name.toLowerCase()} ${reading} (ngoài khoảng)`,
    motherNotes: 'Tình trạng của mẹ và bé',
    careNotes: 'Ghi chú chăm sóc',
    careNotesRequired: 'Hãy nhập ghi chú chăm sóc.',
    notePlaceholder: 'Ghi chú thêm',
    phrases: viPhrases,
    more: 'Dấu hiệu nguy hiểm, vấn đề khác',
    dangerSigns: 'Dấu hiệu nguy hiểm',
    issues: 'Vấn đề khác',
    photo: 'Ảnh',
    missedReason: 'Lý do không thực hiện được',
    missedPhrases: [
      'Không ai ở nhà',
      'Gia đình xin dời lịch',
      'Không liên lạc được',
      'Đã nhập viện',
      'Xe hỏng',
      'Mưa ngập',
    ],
    contactCoordinator: 'Hãy liên hệ điều phối viên ngay.',
    keepWatching: 'Hãy theo dõi thêm.',
    callAmbulance: 'Cấp cứu 115',
    correct: 'Sửa báo cáo',
    correctionReason: 'Lý do sửa',
    correctionHint: 'Giá trị ban đầu vẫn được giữ trong lịch sử.',
    correctionPhrases: ['Gõ nhầm', 'Đã đo lại', 'Bổ sung thông tin'],
    saveCorrection: 'Lưu bản sửa',
    corrected: 'Đã sửa báo cáo',
    presentOutcome: 'Báo cáo hiện tại',
    tooLateToCorrect: 'Báo cáo này không còn sửa được. Hãy báo điều phối viên.',
  },
  en: {
    readings: { babyWeightG: 'Weight', babyTempC: 'Temperature' },
    ranges: { babyWeightG: 'From 1,000 to 8,000 g.', babyTempC: 'From 34.0 to 42.0 °C.' },
    lastTime: (value: string) => `Last time ${value}`,
    moveToIssues: (reading: string) => `It really is ${reading}: move it to Issues`,
    movedReading: (baby: string, name: string, reading: string) =>
      `${baby}: ${name.toLowerCase()} ${reading} (out of range)`,
    motherNotes: 'Mother notes',
    careNotes: 'Care notes',
    careNotesRequired: 'Add care notes.',
    notePlaceholder: 'Anything else',
    phrases: enPhrases,
    more: 'Danger signs and issues',
    dangerSigns: 'Danger signs',
    issues: 'Issues',
    photo: 'Photo',
    missedReason: 'Why it could not be done',
    missedPhrases: [
      'Nobody home',
      'Family asked to move it',
      'Could not reach them',
      'Admitted to hospital',
      'Motorbike broke down',
      'Flooded roads',
    ],
    contactCoordinator: 'Contact the coordinator now.',
    keepWatching: 'Keep an eye on it.',
    callAmbulance: 'Ambulance 115',
    correct: 'Correct the report',
    correctionReason: 'Reason for the correction',
    correctionHint: 'The first values stay in the history.',
    correctionPhrases: ['Typing mistake', 'Measured again', 'Adding information'],
    saveCorrection: 'Save the correction',
    corrected: 'Report corrected',
    presentOutcome: 'The report as it stands',
    tooLateToCorrect: 'This report can no longer be corrected. Tell the coordinator.',
  },
});
