import { limits } from '#shared/limits';
import type { Actor } from '#services/server/core/context';
import { tooBusy } from '#services/server/core/lane';

const { least, perAccount, applicants, staff } = limits.uploadingBytes;

/** Bounds the memory that uploads hold. Anyone can become an applicant, so they have their own share. */
export class UploadRoom {
  private readonly held = new Map<string, number>();

  /** Runs `work` with room kept for its upload, or refuses before a byte of it is read. */
  async keep<Result>(
    actor: Actor,
    statedBytes: number,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const bytes = Math.max(statedBytes, least);
    const shares = new Map<string, number>([
      [actor.id, perAccount],
      actor.role === 'applicant' || !actor.active ? ['applicants', applicants] : ['staff', staff],
    ]);
    for (const [holder, most] of shares)
      if ((this.held.get(holder) ?? 0) + bytes > most) throw tooBusy();

    this.add(shares.keys(), bytes);
    return work().finally(() => this.add(shares.keys(), -bytes));
  }

  private add(holders: Iterable<string>, bytes: number): void {
    for (const holder of holders) {
      const total = (this.held.get(holder) ?? 0) + bytes;
      if (total > 0) this.held.set(holder, total);
      else this.held.delete(holder);
    }
  }
}
