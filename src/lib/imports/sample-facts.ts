import type { Language } from '#types/accounts/account';
import type { SampleRow } from '#types/imports/import';
import { termMessages } from '#shared/messages/core/terms';
import { importMessages } from '#shared/messages/imports/imports';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { formatMoney } from '../billing/money';
import { describeFields } from '../customers/field-changes';
import { formatPoint } from '../customers/map-link';
import { districtName } from '../places/district-name';
import { formatDay, formatDuration, formatWeekdays } from '../text/format/dates';
import { chargedBy } from './money-cells';

type Fact = [label: string, value: string | undefined];

function packageFacts(
  { packages = [], services, nurseName }: SampleRow,
  language: Language,
): Fact[] {
  const [words, terms] = [importMessages[language], termMessages[language]];
  const booked = packages.map((plan): Fact => [
    terms.shortServices[plan.service],
    [
      words.sessionsFrom(plan.count, formatDay(plan.firstDay, language, 'full')),
      plan.clock,
      formatDuration(plan.durationMin, language),
      formatWeekdays(plan.weekdays, language),
      plan.usedBefore > 0 && words.usedBefore(plan.usedBefore),
    ]
      .filter(Boolean)
      .join(' · '),
  ]);
  const unbooked = services.map((service): Fact => [
    terms.shortServices[service],
    words.noSessions,
  ]);
  return [
    ...(booked.length > 0 ? booked : unbooked),
    [columnMessages[language].nurse, nurseName ?? words.noNurse],
  ];
}

function moneyFacts({ money }: SampleRow, language: Language): Fact[] {
  if (!money) return [];
  const amounts = {
    price: chargedBy(money),
    paid: money.paid,
    owing: chargedBy(money) - money.paid,
  };
  return (['price', 'paid', 'owing'] as const).map((field) => [
    columnMessages[language][field],
    formatMoney(amounts[field], language),
  ]);
}

function customerFacts({ customer, districts: [district] }: SampleRow, language: Language): Fact[] {
  if (!customer) return [];
  const { lat, lng, babies, ...rest } = customer;
  const [first, ...otherBabies] = babies;
  const point = lat === null || lng === null ? undefined : formatPoint({ lat, lng });
  return [
    ...describeFields({ ...rest, district, ...first, otherBabies }, language),
    [columnMessages[language].coordinates, point],
  ];
}

function nurseFacts(row: SampleRow, language: Language): Fact[] {
  const [titles, terms] = [columnMessages[language], termMessages[language]];
  const { districts, services, availableDays = [], contractDate, kits = [] } = row;
  return [
    [titles.districts, districts.map((code) => districtName(code, language)).join(', ')],
    [titles.skills, services.map((service) => terms.shortServices[service]).join(', ')],
    [titles.availableDays, formatWeekdays(availableDays, language) || '—'],
    [titles.contractDate, contractDate && formatDay(contractDate, language, 'date')],
    [titles.kits, kits.map((kit) => terms.kits[kit]).join(', ')],
  ];
}

/** All that will be stored from a row besides its name and phone, in the app's own words. */
export function factsOf(row: SampleRow, language: Language): Fact[] {
  const facts = row.availableDays
    ? nurseFacts(row, language)
    : [
        ...packageFacts(row, language),
        ...moneyFacts(row, language),
        ...customerFacts(row, language),
      ];
  return facts.filter(([, value]) => value);
}
