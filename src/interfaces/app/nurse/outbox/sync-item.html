@let item = line();
@let session = item.session ?? known();
<div class="spread">
  <p class="strong">
    {{ name() || (session ? (session.service | service: 'short') : t().otherPhone) }}
  </p>
  <app-badge [tone]="look().tone" [icon]="look().icon">{{ t().states[item.state] }}</app-badge>
</div>
<p class="small muted">
  {{ session?.startAt ?? item.at | dayTime }}
  @if (item.entry; as entry) {
    · {{ t().kinds[entry.kind] }} {{ item.at | clock }}
  }
</p>
@if (advice()) {
  <p class="small typed">{{ advice() }}</p>
}
<div class="columns">
  @if (item.entry?.kind === 'start' && known()?.status === 'in_progress') {
    <a class="button" [routerLink]="['/nurse/sessions', item.sessionId]">{{ t().openSession }}</a>
  }
  @if (item.group === 'attention') {
    @switch (item.state) {
      @case ('start_refused') {
        <button type="button" class="button outline" (click)="outbox.dismiss(item.id)">
          {{ t().notDone }}
        </button>
      }
      @case ('photo_refused') {
        @if (item.entry?.photo?.kept) {
          <button type="button" class="button" (click)="outbox.retryPhoto(item.id)">
            {{ t().resendPhoto }}
          </button>
        }
        <button type="button" class="button outline" (click)="outbox.dismiss(item.id)">
          {{ t().skipPhoto }}
        </button>
      }
      @case ('declined') {
        <a class="button" [appCall]="officePhone()">{{ actions().callOffice }}</a>
        <button type="button" class="button outline" (click)="outbox.dismiss(item.id)">
          {{ t().understood }}
        </button>
      }
      @default {
        <a class="button" [appCall]="officePhone()">{{ actions().callOffice }}</a>
      }
    }
  }
</div>
