import type { Language } from '#types/accounts/account';
import type { Company } from '#types/company/company';
import type { Customer } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { termMessages } from '#shared/messages/core/terms';
import { familyTextMessages } from '#shared/messages/outreach/outreach';
import { describeBaby } from '../care/describe';
import { completedSessions, measurementsOf, sessionTime } from '../care/measurements';
import { babiesInCare, babyNamesOf } from '../care/subjects';
import { distinct, groupBy } from '../core/collections';
import { isUnfinished } from '../sessions/status';
import { formatDay } from '../text/format/dates';
import { formatNumber, formatPhone } from '../text/format/numbers';
import { dayOf } from '../time/vietnam-time';

/** The completed sessions of finished packages that ran side by side, earliest first. */
export type Course = Session[];

export interface BabyWeights {
  name: string;
  /** One a day, earliest first. The birth weight leads if it is known. */
  points: { day: string; grams: number; atBirth: boolean }[];
}

const dayDone = (session: Session | undefined): string =>
  session ? dayOf(sessionTime(session)) : '';

/** A single session is no course. */
export function finishedCourses(sessions: readonly Session[]): Course[] {
  const finished = [...groupBy(sessions, (session) => session.packageId).values()]
    .filter((members) => !members.some((one) => isUnfinished(one) || one.makeUp === 'owed'))
    .map(completedSessions)
    .filter((done) => done.length > 0)
    .sort((a, b) => dayDone(a[0]).localeCompare(dayDone(b[0])));
  const courses: Course[] = [];
  for (const done of finished) {
    const together = dayDone(done[0]) <= dayDone(courses.at(-1)?.at(-1)) && courses.pop();
    courses.push(together ? completedSessions([...together, ...done]) : done);
  }
  return courses.filter((course) => course.length > 1);
}

/** "05/01 – 14/01/2027" */
export function describeCourseDays(course: Course, language: Language): string {
  const first = formatDay(dayDone(course[0]), language, 'dayMonth');
  return `${first} – ${formatDay(dayDone(course.at(-1)), language, 'date')}`;
}

/** Of the babies who were weighed. A family is never sent a chart of a baby who has died. */
export function weightsOf(customer: Customer, course: Course, language: Language): BabyWeights[] {
  return babiesInCare(customer).flatMap((baby, index) => {
    const byDay = new Map(
      measurementsOf(baby, index, course).flatMap(({ time, babyWeightG }) =>
        babyWeightG === null ? [] : [[dayOf(time), babyWeightG] as const],
      ),
    );
    const points = [...byDay].map(([day, grams]) => ({ day, grams, atBirth: false }));
    if (!points[0] || baby.babyAway === 'passed_away') return [];
    const { babyBirthDate: day, birthWeightG: grams } = baby;
    if (day && grams && day < points[0].day) points.unshift({ day, grams, atBirth: true });
    return { name: describeBaby(babyNamesOf(customer), index, language), points };
  });
}

/** "3.100 g (lúc sinh) → 3.650 g (14/01)" */
export function describeWeights({ points }: BabyWeights, language: Language): string {
  return distinct([points[0], points.at(-1)])
    .map(({ day, grams, atBirth }) => {
      const when = atBirth
        ? familyTextMessages[language].atBirth
        : formatDay(day, language, 'dayMonth');
      return `${formatNumber(grams, language)}\u00a0g (${when})`;
    })
    .join(' → ');
}

/** A finished course as a plain message for the family. It holds nobody's notes. */
export function summaryText(
  customer: Customer,
  course: Course,
  company: Pick<Company, 'name' | 'officePhone'> | null,
  language: Language,
): string {
  const t = familyTextMessages[language];
  const services = [...groupBy(course, (session) => session.service)].map(([service, done]) => [
    t.done(termMessages[language].services[service], done.length),
    ...[...groupBy(done, (session) => session.nurseName)].map(([nurseName, hers]) => {
      const days = hers.map((session) => formatDay(dayDone(session), language, 'dayMonth'));
      return `• ${[nurseName, days.join(', ')].filter(Boolean).join(': ')}`;
    }),
  ]);
  const weights = weightsOf(customer, course, language).map(
    (baby) => `• ${baby.name}: ${describeWeights(baby, language)}`,
  );
  return [
    [company?.name, t.summary(customer.motherName), describeCourseDays(course, language)],
    ...services,
    weights.length > 0 ? [t.weights, ...weights] : [],
    [t.thanks, company?.officePhone && t.callAgain(formatPhone(company.officePhone))],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
