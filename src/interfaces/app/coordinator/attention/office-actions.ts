import { inject } from '@angular/core';
import type { OfficeItem, RequestItem } from '#types/attention/attention';
import { acceptSkills } from '#types/contract/nurses';
import { markIssueRead } from '#types/contract/requests';
import type { ServiceType } from '#types/sessions/service';
import { todayMessages } from '#shared/messages/attention/today';
import { actionMessages } from '#shared/messages/core/actions';
import { credentialMessages } from '#shared/messages/nurses/credentials';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { logMessages } from '#shared/messages/office-log/log';
import { deskRequestMessages } from '#shared/messages/requests/desk';
import { deskSessionMessages } from '#shared/messages/sessions/desk';
import { Api } from '#services/device/api/api';
import { problemCodeOf } from '#services/device/api/api-failure';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { SessionChanges } from '../booking/session-changes';
import { Desk } from '../calendar/desk';
import { injectFollowUps } from '../office-log/follow-ups';
import { injectAnswer } from '../requests/answer';
import type { NextAction } from './next-action';

/** A card on a small phone is sure to show this many characters. */
const READ_AT_A_GLANCE = 70;

function injectRequestActions(): (item: RequestItem) => NextAction[] {
  const changes = inject(SessionChanges);
  const desk = inject(Desk);
  const answer = injectAnswer();
  const words = injectMessages(deskRequestMessages);
  const today = injectMessages(todayMessages);
  const session = injectMessages(deskSessionMessages);

  return ({ request, nurse, visit: next, visits: count, shared, customerPhone }) => {
    const t = words();
    const reply = { label: t.reply, run: (): Promise<void> => answer(request, nurse.fullName) };
    const callCustomer = { label: today().actions.callCustomer, phone: customerPhone };
    switch (request.kind) {
      case 'late':
        return [callCustomer, reply];
      case 'hand_back': {
        const scope = count === 1 ? 'one' : shared ? 'nurse' : 'remaining';
        return [
          reply,
          { label: t.substitute, run: () => desk.refreshAfter(changes.reassign(next.id, scope)) },
        ];
      }
      case 'other_time': {
        const prefill = { startAt: request.wantedAt ?? undefined };
        const move = (): Promise<void> => desk.refreshAfter(changes.move(next.id, prefill));
        const asking = request.wantedAt ? [] : [callCustomer];
        return [reply, ...asking, { label: session().actions.move, run: move }];
      }
      case 'wrong_address':
        return [
          reply,
          { label: t.fixAddress, address: `/coordinator/customers/${next.customerId}/edit` },
        ];
      case 'correction':
        return [reply, { label: t.fixReport, address: `/coordinator/sessions/${next.id}` }];
      default:
        return [{ label: session().callNurse, phone: nurse.phone }, reply];
    }
  };
}

/** What to do about a request, a reported issue, a follow-up or a reminder of the roster's. */
export function injectOfficeActions(): (item: OfficeItem) => NextAction[] {
  const api = inject(Api);
  const desk = inject(Desk);
  const confirm = injectConfirm();
  const followUps = injectFollowUps();
  const requestActions = injectRequestActions();
  const requests = injectMessages(deskRequestMessages);
  const log = injectMessages(logMessages);
  const credentials = injectMessages(credentialMessages);
  const roster = injectMessages(rosterMessages);
  const session = injectMessages(deskSessionMessages);
  const common = injectMessages(actionMessages);

  const reading = injectAction((id: string, options) =>
    api.call(markIssueRead, { params: { id } }, options).catch((error: unknown) => {
      // A colleague has just read it.
      if (problemCodeOf(error) !== 'not_found') throw error;
    }),
  );
  const accepting = injectAction(
    ({ id, ...body }: { id: string; skills: ServiceType[] }, options) =>
      api.call(acceptSkills, { params: { id }, body }, options),
  );

  function readIssue({
    issueId,
    issues,
    visit: about,
  }: Extract<OfficeItem, { kind: 'reported_issue' }>): NextAction {
    const { read, readAll } = requests();
    const isShown = issues.length <= READ_AT_A_GLANCE;
    return {
      label: isShown ? read : readAll,
      async run() {
        if (
          isShown ||
          (await confirm({ heading: about.customerName, text: issues, confirm: read }))
        )
          await desk.refreshAfter(reading.run(issueId));
      },
    };
  }

  return (item) => {
    switch (item.kind) {
      case 'request':
        return requestActions(item);
      case 'reported_issue':
        return [{ label: session().callNurse, phone: item.visit.nurse?.phone }, readIssue(item)];
      case 'follow_up':
        return [
          { label: common().call, phone: item.subject.phone },
          { label: log().otherDay, run: () => followUps.postpone(item.entryId) },
          { label: log().done, run: () => followUps.finish(item.entryId) },
        ];
      case 'licence_expiring':
        return [
          { label: session().callNurse, phone: item.nurse.phone },
          { label: credentials().renew, address: `/coordinator/nurses/${item.nurse.id}/edit` },
        ];
      case 'skills_added': {
        const seen = { id: item.nurse.id, skills: item.skills };
        return [
          { label: roster().edit, address: `/coordinator/nurses/${seen.id}/edit` },
          { label: credentials().accept, run: () => desk.refreshAfter(accepting.run(seen)) },
        ];
      }
    }
  };
}
