import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '#lib/time/vietnam-time';
import { issueCode } from '#services/server/accounts/codes';
import { issueSetupSecret } from '#services/server/company/set-up';
import { company, emptyServer } from '#tests/support/fixture';

const credentials = { phone: '0912345678', password: 'mật khẩu dài' };
const registration = { ...credentials, consent: true };

describe('first run', () => {
  const setUp = (secret) => ({
    body: {
      secret,
      companyName: 'Mẹ Tròn',
      officePhone: '1900 1234',
      fullName: 'Thu Hương',
      ...credentials,
    },
  });

  test('registration is closed until the set-up link has made a coordinator, which voids every link', async () => {
    const { anonymous, db } = await emptyServer();
    const [first, second] = [await issueSetupSecret(db), await issueSetupSecret(db)];
    expect((await anonymous.attempt('register', { body: registration })).body.code).toBe(
      'registration_closed',
    );
    expect((await anonymous.attempt('setUpCompany', setUp('guess'))).status).toBe(401);

    expect(await anonymous.call('setUpCompany', setUp(first))).toMatchObject({
      role: 'coordinator',
    });
    expect((await anonymous.attempt('setUpCompany', setUp(second))).status).toBe(401);
    expect(await issueSetupSecret(db)).toBeNull();
    expect(await anonymous.call('getCompany')).toMatchObject({
      name: 'Mẹ Tròn',
      officePhone: '19001234',
      ready: true,
      demoAccounts: [],
    });
  });
});

describe('registering and signing in', () => {
  test('registering makes an applicant, whatever is asked for, and needs consent', async () => {
    const { anonymous } = await company();
    const refused = await anonymous.attempt('register', {
      body: { phone: '0281234567', password: 'short', consent: false },
    });
    expect(refused.body.errors).toEqual([
      { field: 'phone', code: 'mobile_phone' },
      { field: 'password', code: 'password_short' },
      { field: 'consent', code: 'consent' },
    ]);

    const { status, body } = await anonymous.attempt('register', {
      body: { ...registration, role: 'coordinator' },
    });
    expect([status, body.role, body.applicationStatus]).toEqual([201, 'applicant', null]);
    expect((await anonymous.attempt('register', { body: registration })).body.code).toBe(
      'duplicate',
    );
  });

  test('the number and the password work however the keyboard wrote them', async () => {
    const { anonymous } = await company();
    await anonymous.call('register', { body: registration });
    const typed = { phone: '+84 91 234 5678', password: credentials.password.normalize('NFD') };
    expect((await anonymous.attempt('signIn', { body: typed })).status).toBe(200);
  });

  test('passwords and tokens are stored only as hashes', async () => {
    const { anonymous, db } = await company();
    const { token, id } = await anonymous.call('register', { body: registration });
    expect(
      (await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst())
        .passwordHash,
    ).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await db.selectFrom('tokens').selectAll().execute())).not.toContain(
      token,
    );
  });

  test('a token ends at sign-out, or after 30 days unused', async () => {
    const { anonymous, withToken, clock } = await company();
    const signedOut = withToken((await anonymous.call('register', { body: registration })).token);
    const kept = withToken((await anonymous.call('signIn', { body: credentials })).token);
    await signedOut.call('signOut');
    expect((await signedOut.attempt('getMe')).status).toBe(401);

    for (const [days, status] of [
      [29, 200],
      [29, 200],
      [31, 401],
    ]) {
      clock.advance(days * DAY);
      expect((await kept.attempt('getMe')).status).toBe(status);
    }
  });

  test('changing the password ends the other tokens', async () => {
    const { anonymous, withToken } = await company();
    const other = withToken((await anonymous.call('register', { body: registration })).token);
    const here = withToken((await anonymous.call('signIn', { body: credentials })).token);
    const change = (currentPassword) =>
      here.attempt('changePassword', { body: { currentPassword, password: 'một mật khẩu mới' } });

    expect((await change('not this one')).body.errors).toEqual([
      { field: 'currentPassword', code: 'wrong_password' },
    ]);
    expect((await change(credentials.password)).status).toBe(204);
    expect([(await here.attempt('getMe')).status, (await other.attempt('getMe')).status]).toEqual([
      200, 401,
    ]);
  });
});

describe('guessing', () => {
  const guess = (anonymous, address, password = 'a wrong guess') =>
    anonymous.attempt('signIn', {
      body: { ...credentials, password },
      headers: { 'x-forwarded-for': address },
    });

  test('ten wrong passwords, even sent at once, lock that address out for 15 minutes and no other', async () => {
    const { anonymous, clock } = await company({ env: { TRUST_PROXY: '127.0.0.1' } });
    await anonymous.call('register', { body: registration });
    const answers = await Promise.all(
      Array.from({ length: 14 }, () => guess(anonymous, '192.0.2.1')),
    );
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);

    const locked = await guess(anonymous, '192.0.2.1', credentials.password);
    expect([locked.status, locked.headers.get('retry-after')]).toEqual([429, '900']);
    expect((await guess(anonymous, '192.0.2.2', credentials.password)).status).toBe(200);
    clock.advance(15 * MINUTE);
    expect((await guess(anonymous, '192.0.2.1', credentials.password)).status).toBe(200);
  });

  test('a hundred wrong passwords from anywhere lock the account', async () => {
    const { anonymous } = await company({ env: { TRUST_PROXY: '127.0.0.1' } });
    await anonymous.call('register', { body: registration });
    await Promise.all(
      Array.from({ length: 100 }, (_, index) => guess(anonymous, `192.0.2.${index}`)),
    );
    expect((await guess(anonymous, '192.0.2.200', credentials.password)).status).toBe(429);
  });

  test('a forwarded address counts only from a trusted proxy', async () => {
    const { anonymous } = await company();
    await Promise.all(
      Array.from({ length: 10 }, (_, index) => guess(anonymous, `192.0.2.${index}`)),
    );
    expect((await guess(anonymous, '192.0.2.200')).status).toBe(429);
  });
});

describe('one-time codes', () => {
  const redeem = (anonymous, phone, code) =>
    anonymous.attempt('redeemCode', { body: { phone, code, password: credentials.password } });

  test('a code works once, however it is spelled, and ends her other tokens', async () => {
    const { anonymous, addNurse } = await company();
    const nurse = await addNurse();
    expect(nurse.signInCode).toMatch(/^[0-9A-Z]{10}$/);

    const spoken = nurse.signInCode.toLowerCase().replace(/.{5}/, '$& ').replaceAll('0', 'o');
    expect((await redeem(anonymous, nurse.phone, spoken)).body.role).toBe('nurse');
    expect((await redeem(anonymous, nurse.phone, nurse.signInCode)).status).toBe(401);
    expect((await nurse.attempt('getMe')).status).toBe(401);
  });

  test('a code is void after 72 hours, or once there is a newer one', async () => {
    const { anonymous, addNurse, work, clock } = await company();
    const nurse = await addNurse();
    const newer = await issueCode(work(), nurse.id);
    expect((await redeem(anonymous, nurse.phone, nurse.signInCode)).status).toBe(401);
    clock.advance(72 * HOUR);
    expect((await redeem(anonymous, nurse.phone, newer)).status).toBe(401);
  });

  test('redeeming a code lifts a lockout', async () => {
    const { anonymous, addNurse } = await company();
    const { phone, signInCode } = await addNurse();
    const signIn = () => anonymous.attempt('signIn', { body: { ...credentials, phone } });
    await Promise.all(Array.from({ length: 10 }, signIn));
    expect((await signIn()).status).toBe(429);

    await redeem(anonymous, phone, signInCode);
    expect((await signIn()).status).toBe(200);
  });
});
