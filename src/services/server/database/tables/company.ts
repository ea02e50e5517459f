import type { Flag, Json, Moment } from '../columns';

export interface CompanyTables {
  /** Always one row. */
  company: {
    id: number;
    name: string;
    officePhone: string;
    provinces: Json<string[]>;
    districts: Json<string[]> | null;
    rejectedApplicationDays: number;
    checkLocation: Flag;
    /** Changes at each restore, which tells phones to send their recent entries again. */
    epoch: string;
    version: number;
  };
  setupLinks: { secretHash: string };
  jobs: {
    name: string;
    /** While it runs: when another process may take over. */
    dueAt: Moment;
    /** Null unless it is running. */
    startedAt: Moment | null;
    succeededAt: Moment | null;
    failedAt: Moment | null;
  };
  /** What has failed each time since `firstAt`: a job, or sending pushes. */
  faults: { name: string; code: string; count: number; firstAt: Moment; lastAt: Moment };
  /** At most one row: what the clock last showed, and last showed before it leapt. */
  clockWatch: { id: number; seenAt: Moment; trustedAt: Moment; leaptAt: Moment | null };
}
