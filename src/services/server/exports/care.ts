import type { Language } from '#types/accounts/account';
import type { Outcome } from '#types/care/outcome';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import { describeBaby, describeReadings, describeVitals } from '#lib/care/describe';
import { describeOutcome, describeSigns } from '#lib/care/describe-outcome';
import { outcomeOf, temperatureOf } from '#lib/care/outcome';
import type { BabyNames } from '#lib/care/subjects';
import { isAdultCare } from '#lib/customers/babies';
import { formatPhone } from '#lib/text/format/numbers';
import { clockOf } from '#lib/time/vietnam-time';
import { fromJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import type { SessionRow, StoredObservation } from '../database/tables/sessions';
import type { Column, Value } from '../spreadsheets/output';

/** Excel opens no file with a longer cell. */
const LONGEST_CELL = 32_767;

interface Care {
  outcome: Outcome | undefined;
  observations: StoredObservation[];
  babyNames: BabyNames;
}

export type ExportedCare = Care &
  Pick<SessionRow, 'id' | 'missedReason'> & { phone: string | null };

type CareRow = Pick<SessionRow, 'service'> &
  Partial<Pick<SessionRow, 'outcome' | 'observations'>> & {
    babyName?: string | null;
    otherBabies?: CustomerRow['otherBabies'] | null;
  };

export function careOf({
  service,
  outcome,
  observations,
  babyName = null,
  otherBabies,
}: CareRow): Care {
  const others = otherBabies ? fromJson(otherBabies) : [];
  return {
    outcome: outcome ? outcomeOf(fromJson(outcome)) : undefined,
    observations: observations ? fromJson(observations) : [],
    babyNames: isAdultCare(service) ? [] : [babyName, ...others.map((baby) => baby.babyName)],
  };
}

function describeTwins({ otherBabies }: Outcome, names: BabyNames, language: Language): string {
  return otherBabies
    .flatMap((readings, index) => {
      const measured = describeReadings(readings, language);
      return measured ? `${describeBaby(names, index + 1, language)}: ${measured}` : [];
    })
    .join('; ');
}

function describeObservations(
  { observations, babyNames: names }: Care,
  language: Language,
): string {
  const text = observations
    .map(
      (one) =>
        `${clockOf(Date.parse(one.occurredAt))} ${describeOutcome(one, names, language).join('; ')}`,
    )
    .join('\n');
  return text.length > LONGEST_CELL ? `${text.slice(0, LONGEST_CELL - 1)}…` : text;
}

/** The health data of a session. The columns that came after 1.0.0 stand last. */
export function careColumns(language: Language): Column<ExportedCare>[] {
  const words = fileMessages[language];
  const ofOutcome =
    (value: (outcome: Outcome, names: BabyNames) => Value) =>
    ({ outcome, babyNames }: ExportedCare): Value =>
      outcome && value(outcome, babyNames);
  return [
    { title: words.customerPhone, value: ({ phone }) => phone && formatPhone(phone) },
    { title: words.weight, type: 'number', value: ofOutcome((outcome) => outcome.babyWeightG) },
    { title: words.temperature, type: 'number', value: ofOutcome(temperatureOf) },
    {
      title: words.otherBabies,
      value: ofOutcome((outcome, names) => describeTwins(outcome, names, language)),
    },
    {
      title: words.dangerSigns,
      width: 36,
      value: ofOutcome((outcome, names) => describeSigns(outcome, names, language).join('; ')),
    },
    { title: words.missedReason, value: (session) => session.missedReason },
    { title: words.careNotes, width: 36, value: ofOutcome((outcome) => outcome.motherNotes) },
    { title: words.issues, width: 36, value: ofOutcome((outcome) => outcome.issues) },
    { title: words.sessionId, width: 38, value: (session) => session.id },
    { title: words.measuredBaby, value: ofOutcome((_, names) => names[0]) },
    {
      title: words.vitals,
      width: 36,
      value: ofOutcome(({ vitals }) => describeVitals(vitals, language)),
    },
    {
      title: words.observations,
      width: 60,
      value: (session) => describeObservations(session, language),
    },
  ];
}
