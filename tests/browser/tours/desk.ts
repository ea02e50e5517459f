import { accessMessages } from '#shared/messages/accounts/access';
import { applicationDeskMessages } from '#shared/messages/applications/review';
import { blockMessages } from '#shared/messages/booking/blocks';
import { previewMessages as changeMessages } from '#shared/messages/booking/preview';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { alertMessages } from '#shared/messages/care/alerts';
import { outcomeMessages as careMessages } from '#shared/messages/care/outcome';
import { settingsMessages } from '#shared/messages/company/settings';
import { customerPageMessages } from '#shared/messages/customers/page';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { heldReportMessages } from '#shared/messages/held-reports/held-reports';
import { closureMessages } from '#shared/messages/leave/closures';
import { leaveMessages } from '#shared/messages/leave/leave';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { outreachMessages } from '#shared/messages/outreach/outreach';
import { namedPackageMessages } from '#shared/messages/packages/named-packages';
import { deskSessionMessages } from '#shared/messages/sessions/desk';
import { workSummaryMessages } from '#shared/messages/work/summary';
import { needingAttention } from '#tests/support/sample-company';
import { stop } from './stops';

const desk = (path, ...dialogs) => stop(`/coordinator/${path}`, ...dialogs);

export async function todayStops({ coordinator, nurse }, language) {
  const { heldReportId } = await needingAttention(coordinator, 'held_report');
  const { leave } = await needingAttention(coordinator, 'nurse_on_leave');
  const { visit: session } = await needingAttention(coordinator, 'late_start');
  const { fullName } = await coordinator.call('getNurse', { params: nurse });
  const { filters } = deskCalendarMessages[language];
  const { report } = leaveMessages[language];
  return [
    desk('today', [alertMessages[language].handle], [report], [report, new RegExp(fullName)]),
    desk('calendar', [filters.district], [filters.service]),
    desk(`calendar?view=week&nurseId=${session.nurse.id}`, [new RegExp(session.customerName)]),
    desk(`held-reports/${heldReportId}`, [heldReportMessages[language].decline]),
    desk('planner/fill'),
    desk(
      `planner/cover?nurseId=${leave.nurseId}&firstDay=${leave.firstDay}&lastDay=${leave.lastDay}`,
    ),
    desk('more'),
  ];
}

export async function customerStops({ coordinator }, language) {
  const { customer, sessionId } = await needingAttention(coordinator, 'urgent_alert');
  const missed = await needingAttention(coordinator, 'missed');
  const late = await needingAttention(coordinator, 'late_start');
  const booked = customerPageMessages[language];
  const { actions } = deskSessionMessages[language];
  const editRow = new RegExp(`^${changeMessages[language].edit('')}`);
  return [
    desk('customers'),
    desk('customers/new'),
    desk(`customers/${customer.id}/edit`),
    desk(
      `customers/${customer.id}`,
      [booked.extend, editRow],
      [booked.moveRest],
      [booked.handOver],
      [blockMessages[language].block],
      [booked.sendSchedule],
      [booked.cancel],
    ),
    desk(`sessions/${sessionId}`, [careMessages[language].correct]),
    desk(`sessions/${missed.visit.id}`, [actions.makeUp], [actions.waive]),
    desk(`sessions/${late.visit.id}`, [actions.offerAgain], [actions.record], [actions.cancel]),
  ];
}

export async function outreachStops({ coordinator }, language) {
  const { enquiry } = await needingAttention(coordinator, 'call_back');
  const { add, close } = enquiryMessages[language];
  const { born, compose } = outreachMessages[language];
  return [
    desk('enquiries', [add]),
    desk(`enquiries/${enquiry.id}`, [close]),
    desk('outreach?list=expecting', [born]),
    desk('outreach?list=untold', [compose]),
    desk('outreach?list=ending'),
    desk('urgent'),
    desk('settings/packages', [namedPackageMessages[language].add]),
  ];
}

export async function staffStops({ coordinator, nurse }, language) {
  const applicationAt = async (status) => {
    const { items } = await coordinator.call('listApplications', { query: { status } });
    return `applications/${items[0].id}`;
  };
  const { actions, reject } = applicationDeskMessages[language];
  const { changeNumber } = accessMessages[language];
  return [
    desk('applications'),
    desk(await applicationAt('submitted'), [actions.interview_scheduled], [reject]),
    desk(await applicationAt('trained'), [actions.contracted]),
    desk('nurses'),
    desk('nurses/new'),
    desk(`nurses/${nurse.id}`, [changeNumber], [rosterMessages[language].deactivate]),
    desk(`nurses/${nurse.id}/edit`),
  ];
}

export async function officeStops({ coordinator, nurse }, language) {
  const { items: closures } = await coordinator.call('listClosures');
  const { name } = await coordinator.call('getMe');
  return [
    desk('imports'),
    desk('statement'),
    desk('reports', [workSummaryMessages[language].moreFiles]),
    desk('reports/unassigned'),
    desk(`reports/${nurse.id}`),
    desk('closures', [closureMessages[language].add]),
    desk(`closures/${closures[0].id}`, [closureMessages[language].edit]),
    desk(
      'settings',
      [new RegExp(accessMessages[language].lookUp)],
      [settingsMessages[language].addCoordinator],
      [new RegExp(name)],
    ),
    desk('settings/company'),
  ];
}
