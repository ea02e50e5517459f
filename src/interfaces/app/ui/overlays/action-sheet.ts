import { inject } from '@angular/core';
import { ActionSheetController } from '@ionic/angular/action-sheet-controller';
import { actionMessages } from '#shared/messages/core/actions';
import type { Choice } from '../parts/choice';
import { icons } from '../parts/icons';
import { injectMessages } from '../text/messages';
import { Overlays } from './overlays';

export interface Menu<Value> {
  heading: string;
  subheading?: string;
  choices: readonly (Choice<Value> & { danger?: boolean })[];
}

/** A short menu of actions. Gives the value chosen, or undefined if it was dismissed. */
export function injectActionSheet(): <Value>(menu: Menu<Value>) => Promise<Value | undefined> {
  const overlays = inject(Overlays);
  const sheets = inject(ActionSheetController);
  const t = injectMessages(actionMessages);
  return <Value>({ heading, subheading, choices }: Menu<Value>) =>
    overlays.show<Value>(heading, () =>
      sheets.create({
        header: heading,
        subHeader: subheading,
        buttons: [
          ...choices.map(({ value, label, icon, danger }) => ({
            text: label,
            data: value,
            icon: icon && icons[icon],
            role: danger ? 'destructive' : undefined,
          })),
          { text: t().close, role: 'cancel' },
        ],
      }),
    );
}
