import { timeAt, toIso } from '#lib/time/vietnam-time';

/** `session('01-06 09:00')`: one of Lan's baths in 2027, named by its time. */
export function session(time, fields = {}) {
  const [day, clock] = time.split(' ');
  return {
    id: time,
    startAt: toIso(timeAt(`2027-${day}`, clock)),
    durationMin: 45,
    service: 'newborn_bath',
    status: 'scheduled',
    nurseId: 'lan',
    nurseName: 'Nguyễn Thị Ngọc Lan',
    packageId: 'first',
    makeUpFor: null,
    ...fields,
  };
}

/** The package of `session`: baths at 09:00 on these weekdays. */
export function packageOn(weekdays, fields = {}) {
  return {
    id: 'first',
    service: 'newborn_bath',
    weekdays,
    time: '09:00',
    durationMin: 45,
    ...fields,
  };
}
