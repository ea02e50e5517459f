import type { Enquiry } from '#types/enquiries/enquiry';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { mapPage, paginate } from '../core/paging';
import { found } from '../core/refusal';
import { useCase } from '../core/use-case';
import { searchIn } from '../database/columns';
import type { EnquiryRow } from '../database/tables/enquiries';

export function toEnquiry({ searchText, closedAt, createdAt, ...row }: EnquiryRow): Enquiry {
  return { ...row, closedAt: toIso(closedAt), createdAt: toIso(createdAt) };
}

export async function readEnquiry({ db }: Work, id: string): Promise<Enquiry> {
  const row = db.selectFrom('enquiries').selectAll().where('id', '=', id);
  return toEnquiry(found(await row.executeTakeFirst()));
}

export const getEnquiry = useCase('getEnquiry', (context, { params }) =>
  readEnquiry(context, params.id),
);

export const listEnquiries = useCase('listEnquiries', async ({ db }, { query }) => {
  const { q, phone, status = 'open' } = query;
  let enquiries = db.selectFrom('enquiries').selectAll();
  if (status !== 'any')
    enquiries = enquiries.where('closedAt', status === 'open' ? 'is' : 'is not', null);
  if (q) enquiries = enquiries.where(searchIn('searchText', q));
  if (phone) enquiries = enquiries.where('phone', '=', phone);
  const newestFirst = { by: 'createdAt', type: 'number', id: 'id', descending: true } as const;
  return mapPage(await paginate(enquiries, newestFirst, query), toEnquiry);
});
