import { describe, expect, test } from 'vitest';
import { DAY } from '#lib/time/vietnam-time';
import { attachPhoto, photoIdOf } from '#services/server/photos/attach';
import { sweepPhotos } from '#services/server/photos/jobs';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { fetchPhoto, uploadPhoto } from '#tests/support/photos';

const whoSees = (url, ...people) =>
  Promise.all(people.map(async (person) => (await fetchPhoto(person, url)).status === 200));

describe('seeing a photo', () => {
  test('an upload is its uploader’s alone, and nobody else can attach it', async () => {
    const { coordinator, addNurse, anonymous } = await company();
    const [nurse, colleague] = [await addNurse(), await addNurse()];
    const photoUrl = await uploadPhoto(nurse);

    expect(await whoSees(photoUrl, nurse, colleague, coordinator, anonymous)).toEqual([
      true,
      false,
      false,
      false,
    ]);
    const { body } = await colleague.attempt('updateProfile', { body: { photoUrl } });
    expect(body.errors).toEqual([{ field: 'photoUrl', code: 'photo_not_yours' }]);
  });

  test('a profile photo is for the nurse and the office', async () => {
    const { coordinator, addNurse } = await company();
    const [nurse, colleague] = [await addNurse(), await addNurse()];
    const photoUrl = await uploadPhoto(coordinator);
    await coordinator.call('updateNurse', { params: { id: nurse.id }, body: { photoUrl } });
    expect(await whoSees(photoUrl, nurse, coordinator, colleague)).toEqual([true, true, false]);
  });

  test('a substitute sees the photo that she took until her access to the family ends', async () => {
    const { coordinator, addNurse, addCustomer, addApplicant, doSession, clock } = await company();
    const [main, substitute, stranger] = [await addNurse(), await addNurse(), await addNurse()];
    const { sessions } = await addCustomer({
      nurse: main,
      sessions: [newSession('09:00'), newSession('2027-01-20 09:00')],
    });
    await coordinator.call('assignSession', {
      params: { id: sessions[0].id },
      body: { nurseId: substitute.id },
    });
    const photoUrl = await uploadPhoto(substitute);
    await doSession(substitute, sessions[0], { motherNotes: 'Mẹ ổn', photoUrl });

    const people = [coordinator, main, substitute, stranger, await addApplicant()];
    expect(await whoSees(photoUrl, ...people)).toEqual([true, true, true, false, false]);
    clock.advance(8 * DAY);
    expect(await whoSees(photoUrl, ...people)).toEqual([true, true, false, false, false]);
  });
});

test('the sweep removes what has been unattached for 30 days, and keeps a held report’s photo', async () => {
  const { addNurse, services, clock, work } = await company();
  const nurse = await addNurse();
  const [forgotten, replaced, profile, held] = await Promise.all(
    [1, 2, 3, 4].map(() => uploadPhoto(nurse)),
  );
  await nurse.call('updateProfile', { body: { photoUrl: replaced } });
  await nurse.call('updateProfile', { body: { photoUrl: profile } });
  await attachPhoto({ ...work(), actor: nurse }, held, { kind: 'held_report', id: 'report' });
  clock.advance(2 * DAY);
  const recent = await uploadPhoto(nurse);

  clock.advance(29 * DAY);
  await sweepPhotos.run(services);

  const isKept = async (url) => (await services.photoStore.get(photoIdOf(url))) !== null;
  expect(await Promise.all([forgotten, replaced, profile, held, recent].map(isKept))).toEqual([
    false,
    false,
    true,
    true,
    true,
  ]);
  expect(await services.db.selectFrom('photos').select('id').execute()).toHaveLength(3);
});
