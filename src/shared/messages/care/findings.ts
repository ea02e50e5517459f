import type { DangerSign } from '#types/care/outcome';
import { defineMessages, plural } from '../define';

const viSigns: Record<DangerSign, string> = {
  baby_not_feeding: 'Bú kém hoặc bỏ bú',
  baby_convulsions: 'Co giật',
  baby_fast_breathing: 'Thở nhanh',
  baby_chest_indrawing: 'Rút lõm lồng ngực',
  baby_no_movement: 'Li bì, ít cử động',
  baby_jaundice: 'Vàng da sớm hoặc đậm',
  baby_cord_infection: 'Rốn đỏ hoặc chảy mủ',
  mother_bleeding: 'Ra máu nhiều',
  mother_fever: 'Sốt',
  mother_headache: 'Đau đầu dữ dội, nhìn mờ',
  mother_breathless: 'Khó thở hoặc đau ngực',
  mother_breast: 'Vú sưng, đỏ, đau',
  mother_discharge: 'Sản dịch có mùi hôi',
  mother_self_harm: 'Có ý nghĩ tự làm hại mình',
};

const enSigns: Record<DangerSign, string> = {
  baby_not_feeding: 'Not feeding well',
  baby_convulsions: 'Convulsions',
  baby_fast_breathing: 'Fast breathing',
  baby_chest_indrawing: 'Chest indrawing',
  baby_no_movement: 'Lethargic or not moving',
  baby_jaundice: 'Early or deep jaundice',
  baby_cord_infection: 'Red or draining cord',
  mother_bleeding: 'Heavy bleeding',
  mother_fever: 'Fever',
  mother_headache: 'Severe headache with blurred vision',
  mother_breathless: 'Breathlessness or chest pain',
  mother_breast: 'Swollen, red or painful breast',
  mother_discharge: 'Foul-smelling discharge',
  mother_self_harm: 'Thoughts of self-harm',
};

/** Who is cared for, and what was found. The words record; they do not diagnose. */
export const findingMessages = defineMessages({
  vi: {
    subjects: { baby: 'Bé', mother: 'Mẹ', patient: 'Người bệnh' },
    namedBaby: (name: string) => `Bé ${name}`,
    nthBaby: ['Bé thứ nhất', 'Bé thứ hai', 'Bé thứ ba', 'Bé thứ tư'],
    bornToday: 'sinh hôm nay',
    daysOld: (count: number) => `${count} ngày tuổi`,
    monthsOld: (count: number) => `${count} tháng tuổi`,
    fever: (baby: string, value: string) => `${baby} sốt ${value} °C`,
    cold: (baby: string, value: string) => `${baby} hạ thân nhiệt ${value} °C`,
    warm: (baby: string, value: string) => `${baby} hơi ấm ${value} °C`,
    weight_loss: (baby: string, value: string) => `${baby} sụt ${value}% so với lúc sinh`,
    tempOutOfRange: 'Thân nhiệt ngoài khoảng 34–42 °C',
    signs: viSigns,
    unknown: 'Có dấu hiệu bất thường',
    corrected: (findings: string) => `Báo cáo đã sửa, trước đó ghi: ${findings}`,
  },
  en: {
    subjects: { baby: 'Baby', mother: 'Mother', patient: 'Patient' },
    namedBaby: (name: string) => `Baby ${name}`,
    nthBaby: ['First baby', 'Second baby', 'Third baby', 'Fourth baby'],
    bornToday: 'born today',
    daysOld: (count: number) => `${plural(count, 'day')} old`,
    monthsOld: (count: number) => `${plural(count, 'month')} old`,
    fever: (baby: string, value: string) => `${baby} has a fever of ${value} °C`,
    cold: (baby: string, value: string) => `${baby} is cold at ${value} °C`,
    warm: (baby: string, value: string) => `${baby} is a little warm at ${value} °C`,
    weight_loss: (baby: string, value: string) => `${baby} is ${value}% under birth weight`,
    tempOutOfRange: 'Temperature outside 34–42 °C',
    signs: enSigns,
    unknown: 'Something worrying was reported',
    corrected: (findings: string) => `Report corrected; it first said: ${findings}`,
  },
});
