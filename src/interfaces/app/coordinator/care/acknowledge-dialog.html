@let alert = item().alert;
<app-dialog [heading]="t().heading" [subheading]="item().customer?.motherName">
  <app-notice [tone]="alert.level === 'urgent' ? 'red' : 'amber'" [heading]="findings()">
    @if (alert.recordedByName; as name) {
      {{ t().recordedBy(name, alert.receivedAt | dayTime) }}
    } @else if (item().nurse; as nurse) {
      {{ t().reportedBy(nurse.fullName, alert.raisedAt | dayTime) }}
    } @else {
      {{ alert.raisedAt | dayTime }}
    }
  </app-notice>
  <div class="columns">
    @if (item().nurse?.phone; as phone) {
      <app-call-button [phone]="phone">
        <span
          >{{ t().callNurse }} <span class="number numeric">{{ phone | phone }}</span></span
        >
      </app-call-button>
    }
    @if (item().customer?.phone; as phone) {
      <app-call-button [phone]="phone">
        <span
          >{{ t().callCustomer }} <span class="number numeric">{{ phone | phone }}</span></span
        >
      </app-call-button>
    }
  </div>
  <form [appForm]="saving">
    <app-notes-field
      [control]="form.controls.note"
      [label]="t().note"
      [hint]="t().noteHint"
      [phrases]="t().phrases"
    />
  </form>
  <app-submit footer icon="check" [submission]="saving">{{ t().acknowledge }}</app-submit>
</app-dialog>
