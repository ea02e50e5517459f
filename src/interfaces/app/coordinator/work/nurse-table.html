<h2>{{ t().byNurse }}</h2>
<div class="list">
  <app-search-box instant [label]="t().search" [(query)]="query" />
  <div class="scroll-x">
    <table class="table">
      <thead>
        <tr>
          <th scope="col" [attr.aria-sort]="sortedBy() ? null : 'ascending'">
            <ion-button fill="clear" (click)="sortedBy.set(null)">{{ t().nurse }}</ion-button>
          </th>
          @for (column of columns; track column) {
            <th
              scope="col"
              class="end"
              [class.laptop-only]="$index > 1"
              [attr.aria-sort]="sortedBy() === column ? 'descending' : null"
            >
              <ion-button fill="clear" (click)="sortedBy.set(column)">
                {{ words()[column] }}
                @if (sortedBy() === column) {
                  <ion-icon slot="end" name="down" />
                }
              </ion-button>
            </th>
          }
        </tr>
      </thead>
      <tbody>
        @for (nurse of nurses().slice(0, shown()); track nurse.nurseId) {
          <tr class="pressable">
            <th scope="row">
              <a
                [routerLink]="nurse.nurseId ?? 'unassigned'"
                [queryParams]="{ month: summary().month }"
              >
                {{ nurse.nurseName ? names.full(nurse.nurseId, nurse.nurseName) : t().nobody }}
              </a>
              <span class="services small muted laptop-only">
                @for (work of nurse.services; track work.service) {
                  @if (work.completed > 0) {
                    <span>{{ work.service | service: 'short' }} {{ work.completed }}</span>
                  }
                }
              </span>
            </th>
            <td class="end strong">{{ nurse.completed | amount }}</td>
            <td class="end">{{ nurse.minutes | duration }}</td>
            <td class="end laptop-only">{{ nurse | onTime }}</td>
            @for (name of counts; track name) {
              <td class="end laptop-only" [class.muted]="nurse[name] === 0">
                {{ nurse[name] || '–' }}
              </td>
            }
          </tr>
        }
      </tbody>
    </table>
  </div>
</div>
@if (nurses().length === 0) {
  <p class="muted">{{ t().noMatch }}</p>
} @else if (nurses().length > shown()) {
  <ion-button (click)="shown.set(shown() * 2)">
    {{ actions().showMore }}
  </ion-button>
}
