import type { Json, Moment } from '../columns';

export interface CompanyTables {
  /** Always one row. */
  company: {
    id: number;
    name: string;
    officePhone: string;
    provinces: Json<string[]>;
    rejectedApplicationDays: number;
    /** Changes at each restore, which tells phones to send their recent entries again. */
    epoch: string;
    version: number;
  };
  setupLinks: { secretHash: string };
  jobs: { name: string; dueAt: Moment; succeededAt: Moment | null; failedAt: Moment | null };
}
