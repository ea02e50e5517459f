import { describe, expect, test } from 'vitest';
import { describeHistory } from '#lib/customers/history';
import { scheduleText, sessionsToCome } from '#lib/customers/schedule-text';
import { session } from '../booking/samples';

const at = (time) => session(time).startAt;

describe('the schedule for Zalo', () => {
  const company = { name: 'Mẹ Tròn Con Vuông', officePhone: '02838000000' };

  test('it lists the visits to come by service, and names who comes', () => {
    const sessions = [
      session('01-04 09:00', { number: 1, status: 'missed' }),
      session('01-05 09:00', { number: 2 }),
      session('01-05 09:45', { number: 1, service: 'postpartum_care' }),
      session('01-06 09:00', { number: 0, status: 'cancelled' }),
      session('01-07 09:00', {
        number: 1,
        makeUpFor: 'x',
        nurseId: 'yen',
        nurseName: 'Đỗ Hải Yến',
      }),
    ];
    const wanted = sessionsToCome(sessions, Date.parse(at('01-05 07:00')));

    expect(scheduleText({ motherName: 'Trần Thu Hà' }, wanted, company, 'vi').split('\n')).toEqual([
      'Mẹ Tròn Con Vuông',
      'Lịch chăm sóc của Trần Thu Hà',
      '',
      'Tắm bé tại nhà',
      '• Buổi 2: T3 05/01, 09:00–09:45 (Ngọc Lan)',
      '• Bù buổi 1: T5 07/01, 09:00–09:45 (Hải Yến)',
      '',
      'Chăm sóc mẹ sau sinh',
      'Điều dưỡng: Nguyễn Thị Ngọc Lan',
      '• Buổi 1: T3 05/01, 09:45–10:30',
      '',
      'Cần đổi lịch, gia đình vui lòng gọi 028 3800 0000.',
    ]);
  });
});

describe('the history in words', () => {
  const entry = (action, details = {}, fields = {}) => ({
    id: action,
    at: at('01-05 07:00'),
    actorName: 'Thu Hương',
    nurseNames: { lan: 'Nguyễn Thị Ngọc Lan', yen: 'Đỗ Hải Yến' },
    action,
    details,
    ...fields,
  });
  const told = (entries, sessionId) =>
    describeHistory(entries, 'en', sessionId).map(({ actor, deed, lines }) => [
      `${actor} ${deed}`,
      ...lines,
    ]);
  const sessions = ['06', '07', '08', '09'].map((day) => ({
    id: day,
    startAt: at(`01-${day} 14:00`),
    previousStartAt: at(`01-${day} 09:00`),
    nurseId: 'yen',
    previousNurseId: 'lan',
  }));

  test('a change of many visits is summed up, or told for one of them', () => {
    const moved = [entry('sessions_moved', { sessions, reason: 'The family asked' })];

    expect(told(moved)[0]).toEqual([
      'Thu Hương moved 4 sessions',
      'Wed 6 Jan · 09:00 → Wed 6 Jan · 14:00',
      'Thu 7 Jan · 09:00 → Thu 7 Jan · 14:00',
      'Fri 8 Jan · 09:00 → Fri 8 Jan · 14:00',
      'and 1 more',
      '“The family asked”',
    ]);
    expect(told(moved, '09')[0].slice(0, 2)).toEqual([
      'Thu Hương moved this session',
      'Sat 9 Jan · 09:00 → Sat 9 Jan · 14:00',
    ]);
    expect(told([entry('sessions_assigned', { sessions })])).toEqual([
      ['Thu Hương assigned 4 sessions to Hải Yến', 'Wed 6 Jan – Sat 9 Jan', 'Before: Ngọc Lan'],
    ]);
  });

  test('one save reads in order, and a claim is one deed', () => {
    const claim = { at: at('01-05 08:00'), actorName: 'Hải Yến' };
    const entries = [
      entry('sessions_assigned', { sessions }, claim),
      entry('offer_claimed', {}, claim),
      entry('main_nurse_changed', { nurseId: 'yen' }, claim),
      entry('sessions_added', { sessions: [{ ...sessions[0], nurseId: null }] }),
      entry('offer_published'),
    ];

    expect(told(entries).map(([sentence]) => sentence)).toEqual([
      'Hải Yến accepted the customer',
      'Thu Hương published the offer',
      'Thu Hương booked the session of Wed 6 Jan · 14:00',
    ]);
  });

  test('edits and corrections show both values, never a code', () => {
    const changes = {
      district: ['770', '760'],
      ward: ['27154', null],
      otherBabies: [[], [{ babyName: 'Gạo', babySex: 'male', birthWeightG: 2400 }]],
      consent: [false, true],
      babyTempC: [38.5, 36.5],
    };

    expect(told([entry('customer_edited', { changes })])[0].slice(1)).toEqual([
      'District: District 3 → District 1',
      'Ward: Bàn Cờ → (blank)',
      'Other babies: (blank) → Gạo, Boy, 2,400 g',
      'Consent to keep the record: No → Yes',
      'Temperature: 38.5 °C → 36.5 °C',
    ]);
  });

  test('a deed that only a newer server knows, by nobody, still reads', () => {
    expect(told([entry('teleported', {}, { actorName: null })])).toEqual([
      ['The system made a change'],
    ]);
  });
});
