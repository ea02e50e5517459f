import { groupBy } from '../../core/collections';
import { formatPhone } from '../../text/format/numbers';
import { hasAccents, spellingOf } from '../../text/spelling';
import { plain, type Reading, Unreadable } from './cell';
import { readPhone } from './phones';

export interface RosterNurse {
  userId: string;
  fullName: string;
  phone: string;
  active: boolean;
}

const MAX_NAMES_OFFERED = 5;
const PHONE = /\+?\d[\d .-]{7,}\d/;
const TITLE = /^(?:chị|chi|cô|co|đd|dd|ms|mrs)\.? +/i;

function wordsOf(name: string): string[] {
  return plain(name).match(/[a-z0-9]+/g) ?? [];
}

function withPhone({ fullName, phone }: RosterNurse): string {
  return `${fullName} (${formatPhone(phone)})`;
}

/** Finds the nurse that a cell means: by her full name, the end of it, her phone, or both. */
export class Roster {
  private readonly byPhone: Map<string, RosterNurse[]>;
  /** Each nurse under "lan", "ngoc lan" and so on, up to her full name. */
  private readonly byEnding = new Map<string, RosterNurse[]>();

  constructor(nurses: readonly RosterNurse[]) {
    this.byPhone = groupBy(nurses, (nurse) => nurse.phone);
    for (const nurse of nurses) {
      const words = wordsOf(nurse.fullName);
      for (const ending of words.map((_, index) => words.slice(index).join(' '))) {
        const known = this.byEnding.get(ending) ?? [];
        known.push(nurse);
        this.byEnding.set(ending, known);
      }
    }
  }

  read(cell: string): Reading<RosterNurse> {
    const fitting = this.fitting(cell.normalize());
    const [nurse, ...others] = fitting.filter(({ active }) => active);
    if (!nurse) return new Unreadable(fitting.length > 0 ? 'inactive_nurse' : 'unknown_nurse');
    if (others.length === 0) return nurse;
    const names = [nurse, ...others].slice(0, MAX_NAMES_OFFERED).map(withPhone);
    return new Unreadable('ambiguous_nurse', { names });
  }

  /** A nurse's name, with her phone if a colleague shares the name. */
  write(nurse: RosterNurse): string {
    return this.read(nurse.fullName) === nurse ? nurse.fullName : withPhone(nurse);
  }

  private fitting(cell: string): RosterNurse[] {
    const typedPhone = PHONE.exec(cell)?.[0];
    if (!typedPhone) return this.named(cell);
    const phone = readPhone(typedPhone);
    const owners = (typeof phone === 'string' && this.byPhone.get(phone)) || [];
    const name = cell.replace(typedPhone, '');
    if (wordsOf(name).length === 0) return owners;
    return this.endingIn(name).filter((nurse) => owners.includes(nurse));
  }

  /** A whole name comes before the end of a longer one. */
  private named(name: string): RosterNurse[] {
    const nurses = this.endingIn(name);
    if (nurses.length === 0) return this.endingIn(name.replace(TITLE, ''));
    const { length } = wordsOf(name);
    const whole = nurses.filter((nurse) => wordsOf(nurse.fullName).length === length);
    return whole.length > 0 ? whole : nurses;
  }

  /** Accents count where both sides have them: "Thúy" is not "Thủy". */
  private endingIn(name: string): RosterNurse[] {
    const nurses = this.byEnding.get(wordsOf(name).join(' ')) ?? [];
    if (!hasAccents(name)) return nurses;
    const spelling = spellingOf(name);
    return nurses.filter(
      ({ fullName }) => !hasAccents(fullName) || spellingOf(fullName).endsWith(spelling),
    );
  }
}
