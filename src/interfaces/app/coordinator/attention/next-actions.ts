import { inject } from '@angular/core';
import type { AttentionItem } from '#types/attention/attention';
import type { NurseContact } from '#types/calendar/calendar';
import { keepSessions } from '#types/contract/booking';
import { todayMessages } from '#shared/messages/attention/today';
import { balanceMessages, moneyItemMessages } from '#shared/messages/billing/desk';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { actionMessages } from '#shared/messages/core/actions';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { leaveMessages } from '#shared/messages/leave/leave';
import { outreachMessages } from '#shared/messages/outreach/outreach';
import { deskSessionMessages } from '#shared/messages/sessions/desk';
import { dayOf } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { coverAddress } from '#interfaces/app/ui/leave/record-leave';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { SessionChanges } from '../booking/session-changes';
import { Desk } from '../calendar/desk';
import { injectAcknowledge } from '../care/acknowledge';
import { injectPinActions } from './pin-actions';
import type { NextAction } from './next-action';
import { injectOfficeActions } from './office-actions';

/** What to do about an item. The last action is the one that deals with it. */
export function injectNextActions(): (item: AttentionItem) => NextAction[] {
  const changes = inject(SessionChanges);
  const dialogs = inject(Dialogs);
  const desk = inject(Desk);
  const api = inject(Api);
  const keeping = injectAction<string>((id, options) =>
    api.call(keepSessions, { params: { id } }, options),
  );
  const officeActions = injectOfficeActions();
  const pinActions = injectPinActions();
  const acknowledge = injectAcknowledge();
  const today = injectMessages(todayMessages);
  const calendar = injectMessages(deskCalendarMessages);
  const session = injectMessages(deskSessionMessages);
  const leave = injectMessages(leaveMessages);
  const outreach = injectMessages(outreachMessages);
  const enquiry = injectMessages(enquiryMessages);
  const money = injectMessages(moneyItemMessages);
  const balances = injectMessages(balanceMessages);
  const common = injectMessages(actionMessages);

  const link = (label: string, path: string): NextAction => ({
    label,
    address: `/coordinator/${path}`,
  });
  const call = (nurse: NurseContact | null): NextAction[] =>
    nurse ? [{ label: session().callNurse, phone: nurse.phone }] : [];
  const change = (label: string, open: () => Promise<boolean>): NextAction => ({
    label,
    run: () => desk.refreshAfter(open()),
  });
  const review = (nurse: NurseContact | null, id: string): NextAction[] => [
    ...call(nurse),
    link(today().actions.review, `held-reports/${id}`),
  ];
  const handIn = async (nurseId: string): Promise<boolean> => {
    await dialogs.open((await import('../billing/hand-in-dialog')).HandInDialog, { nurseId });
    return true;
  };
  const herWeek = ({ nurse, at }: { nurse: NurseContact; at: string }): NextAction =>
    link(
      today().actions.seeSessions,
      `calendar?view=week&nurseId=${nurse.id}&day=${dayOf(Date.parse(at))}`,
    );

  return (item) => {
    const t = { ...calendar(), ...session().actions, ...today().actions };
    switch (item.kind) {
      case 'urgent_alert':
      case 'watch_alert':
        return [...call(item.nurse), { label: t.acknowledge, run: () => acknowledge(item) }];
      case 'held_report':
        return review(item.nurse, item.heldReportId);
      case 'missed':
        return [
          change(t.waive, () => changes.waive(item.visit.id)),
          change(t.makeUp, () => changes.makeUp(item.visit.id)),
        ];
      case 'late_start':
        if (item.heldReportId) return review(item.visit.nurse, item.heldReportId);
        return [...call(item.visit.nurse), link(t.openSession, `sessions/${item.visit.id}`)];
      case 'unfinished':
        if (item.heldReportId) return review(item.visit.nurse, item.heldReportId);
        return item.visit.nurse && !item.nurseOff
          ? [...call(item.visit.nurse), change(t.record, () => changes.record(item.visit.id))]
          : [
              { label: t.callCustomer, phone: item.customerPhone },
              change(t.move, () => changes.move(item.visit.id)),
            ];
      case 'unassigned':
        return [
          link(t.openCustomer, `customers/${item.visit.customerId}`),
          change(t.suggest, () => changes.reassign(item.visit.id, 'unassigned')),
        ];
      case 'nurse_on_leave':
        return [herWeek(item), { label: leave().findCover, address: coverAddress(item.leave) }];
      case 'nurse_inactive':
        return [herWeek(item), link(leave().findCover, `planner/cover?nurseId=${item.nurse.id}`)];
      case 'no_longer_fits': {
        const { visit, obstacles } = item;
        const holdsForAll = obstacles.some((code) => ['blocked', 'district'].includes(code));
        const scope = holdsForAll ? 'nurse' : 'one';
        const handOver = change(t.handOver, () => changes.reassign(visit.id, scope));
        if (obstacles.includes('blocked')) return [handOver];
        return [{ label: t.keep, run: () => desk.refreshAfter(keeping.run(visit.id)) }, handOver];
      }
      case 'doubtful':
        return [link(t.review, 'doubts')];
      case 'proposed_pin':
        return pinActions(item);
      case 'closure':
        return [link(t.review, `closures/${item.closure.id}`)];
      case 'unfetched_change':
        return [herWeek(item), ...call(item.nurse)];
      case 'birth_due':
        return [
          { label: t.callCustomer, phone: item.customer.phone },
          change(outreach().born, () => changes.recordBirth(item.customer.id)),
        ];
      case 'call_back':
        return [
          { label: common().call, phone: item.enquiry.phone },
          link(enquiry().open, `enquiries/${item.enquiry.id}`),
        ];
      case 'unpaid':
      case 'refund_due':
        return [
          { label: t.callCustomer, phone: item.customer.phone },
          link(money().openAccount, `customers/${item.customer.id}`),
        ];
      case 'cash_held':
        return [
          ...call(item.nurse),
          { label: balances().handIn, run: () => desk.refreshAfter(handIn(item.nurse.id)) },
        ];
      case 'bank_account_changed':
        return [link(money().check, 'settings/prices')];
      case 'new_application':
        return [
          { label: common().call, phone: item.phone },
          link(t.openApplication, `applications/${item.applicationId}`),
        ];
      case 'deletion_request':
        return [...call(item.nurse), link(t.openNurse, `nurses/${item.nurse.id}`)];
      case 'request':
      case 'reported_issue':
      case 'follow_up':
      case 'licence_expiring':
      case 'skills_added':
        return officeActions(item);
      default:
        return [];
    }
  };
}
