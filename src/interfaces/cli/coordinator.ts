import { MobilePhone, Name } from '#types/core/fields';
import { lifetimes, limits } from '#shared/limits';
import { createOrResetCoordinator } from '#services/server/accounts/coordinators';
import { OperatorError } from '#services/server/core/operator-error';
import { inTransaction } from '#services/server/database/transaction';
import { noticeOfNewCompany, withServices } from './with-services';

export async function coordinator(
  typedPhone: string,
  options: { name?: string; owner?: boolean },
): Promise<void> {
  const phone = MobilePhone.safeParse(typedPhone).data;
  if (!phone)
    throw new OperatorError(
      `"${typedPhone}" is not a Vietnamese mobile number, such as 0912345678.`,
    );
  const name = Name.safeParse(options.name).data;
  if (options.name !== undefined && !name)
    throw new OperatorError(`A name has 1 to ${limits.nameLength} characters.`);

  await withServices(async (services) => {
    const notice = await noticeOfNewCompany(services);
    if (notice) console.log(notice);
    const { created, code } = await inTransaction(services.db, (db) =>
      createOrResetCoordinator({ db, now: services.clock() }, phone, {
        name,
        owner: options.owner,
      }),
    );
    console.log(created ? `Created the coordinator ${phone}.` : `Reset the coordinator ${phone}.`);
    console.log(
      `She sets her password in the app with this code, within ${lifetimes.signInCodeHours} hours:`,
    );
    console.log(code);
  });
}
