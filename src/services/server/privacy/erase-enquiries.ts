import { lifetimes } from '#shared/limits';
import { DAY, HOUR } from '#lib/time/vietnam-time';
import type { Job } from '../core/job';
import { found } from '../core/refusal';
import { command } from '../core/use-case';
import { inTransaction } from '../database/transaction';
import { finishErasure } from './erasure';

export const eraseEnquiry = command('eraseEnquiry', {
  async run({ db }, { params: { id } }) {
    const erasure = db.deleteFrom('enquiries').where('id', '=', id).returning('id');
    return found(await erasure.executeTakeFirst()).id;
  },
  answer: (context) => finishErasure(context.services),
});

export const eraseClosedEnquiries: Job = {
  name: 'erase-closed-enquiries',
  everyMs: HOUR,
  needsSteadyClock: true,
  async run(services) {
    const closedBy = services.clock() - lifetimes.closedEnquiryDays * DAY;
    const erased = await inTransaction(services.db, (db) =>
      db.deleteFrom('enquiries').where('closedAt', '<=', closedBy).returning('id').execute(),
    );
    if (erased.length > 0) await finishErasure(services);
  },
};
