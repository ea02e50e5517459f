@let shown = session();
<app-dialog [heading]="shown.customerName" [subheading]="shown.service | service">
  <div class="card stack tight">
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
  </div>
  @if (changeable()) {
    <div class="columns">
      <button type="button" class="button primary" (click)="dialog.close('move')">
        <app-icon name="calendar" /> {{ words().actions.move }}
      </button>
      <button type="button" class="button primary" (click)="dialog.close('reassign')">
        <app-icon name="swap" /> {{ shown.nurse ? words().actions.reassign : words().assign }}
      </button>
    </div>
  }
  <div class="columns">
    <a class="button" [routerLink]="['/coordinator/sessions', shown.id]">
      <app-icon name="document" /> {{ t().openSession }}
    </a>
    <a class="button" [routerLink]="['/coordinator/customers', shown.customerId]">
      <app-icon name="people" /> {{ t().openCustomer }}
    </a>
    @if (shown.nurse; as nurse) {
      <a class="button" [appCall]="nurse.phone">{{ words().callNurse }}</a>
    }
    @if (shown.state === 'late' || shown.state === 'in_progress') {
      <button type="button" class="button" (click)="dialog.close('record')">
        <app-icon name="edit" /> {{ words().actions.record }}
      </button>
    }
    @if (changeable()) {
      @if (shown.nurse) {
        <button type="button" class="button" (click)="dialog.close('offerAgain')">
          <app-icon name="megaphone" /> {{ words().actions.offerAgain }}
        </button>
      }
      <button type="button" class="button tone-red" (click)="dialog.close('cancel')">
        <app-icon name="close" /> {{ words().actions.cancel }}
      </button>
    }
  </div>
</app-dialog>
