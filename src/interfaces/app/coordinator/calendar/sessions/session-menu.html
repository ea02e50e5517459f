@let shown = session();
<app-dialog [heading]="shown.customerName" [subheading]="shown.service | service">
  <ion-card class="stack tight">
    <div class="spread">
      <app-icon-line class="strong numeric" icon="time"
        >{{ shown.startAt | day }} · {{ shown | span }}</app-icon-line
      >
      <app-session-badge [session]="shown" />
    </div>
    <app-icon-line icon="location">{{ shown.district | district }}</app-icon-line>
    @if (shown.nurse; as nurse) {
      <app-icon-line icon="person">{{ names.full(nurse.id, nurse.fullName) }}</app-icon-line>
    }
  </ion-card>
  @if (changeable()) {
    <div class="columns">
      <ion-button class="primary" (click)="dialog.close('move')">
        <ion-icon slot="start" name="calendar" /> {{ words().actions.move }}
      </ion-button>
      <ion-button class="primary" (click)="dialog.close('reassign')">
        <ion-icon slot="start" name="swap" />
        {{ shown.nurse ? words().actions.reassign : words().assign }}
      </ion-button>
    </div>
  }
  <div class="columns">
    <ion-button [routerLink]="['/coordinator/sessions', shown.id]">
      <ion-icon slot="start" name="document" /> {{ t().openSession }}
    </ion-button>
    <ion-button [routerLink]="['/coordinator/customers', shown.customerId]">
      <ion-icon slot="start" name="people" /> {{ t().openCustomer }}
    </ion-button>
    @if (shown.nurse; as nurse) {
      <app-call-button [phone]="nurse.phone">{{ words().callNurse }}</app-call-button>
    }
    @if (shown.state === 'late' || shown.state === 'in_progress') {
      <ion-button (click)="dialog.close('record')">
        <ion-icon slot="start" name="edit" /> {{ words().actions.record }}
      </ion-button>
    }
    @if (changeable()) {
      @if (shown.nurse) {
        <ion-button (click)="dialog.close('offerAgain')">
          <ion-icon slot="start" name="megaphone" /> {{ words().actions.offerAgain }}
        </ion-button>
      }
      <ion-button class="tone-red" (click)="dialog.close('cancel')">
        <ion-icon slot="start" name="close" /> {{ words().actions.cancel }}
      </ion-button>
    }
  </div>
</app-dialog>
