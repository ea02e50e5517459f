<app-dialog size="tall" [heading]="t().heading" [subheading]="options().subheading">
  <app-search-box
    toolbar
    instant
    [label]="t().search"
    [(query)]="query"
    (entered)="$event && chooseFirst()"
  />

  <app-load-state [loader]="nurses" />
  @if (nurses.value()?.length === 0) {
    <app-empty icon="medkit" [heading]="t().noNurses" [text]="t().noNursesHint" />
  } @else if (nurses.value() && matching().length === 0) {
    <app-empty icon="search" tone="grey" [heading]="t().noMatch" [text]="t().noMatchHint" />
  } @else if (nurses.value() && !best()) {
    <app-notice tone="amber" [heading]="t().nobodyFits">{{ t().nobodyFitsHint }}</app-notice>
  }

  @for (group of groups(); track group.name) {
    @if (group.nurses.length > 0) {
      <h3>{{ t()[group.name](group.nurses.length) }}</h3>
      <ion-list>
        @for (nurse of group.nurses.slice(0, shown()[group.name]); track nurse.nurseId) {
          <app-suggestion-row
            [nurse]="nurse"
            [several]="several()"
            [disabled]="!mayChoose(nurse)"
            [best]="nurse === best()"
            [current]="nurse.nurseId === options().chosenId"
            (chosen)="choose.run(nurse)"
          />
        }
      </ion-list>
      @if (group.nurses.length > shown()[group.name]) {
        <ion-button (click)="showMore(group.name)">
          {{ actions().showMore }}
        </ion-button>
      }
    }
  }
</app-dialog>
