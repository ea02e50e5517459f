<app-dialog size="tall" [heading]="heading()">
  <app-search-box
    toolbar
    instant
    [label]="t().districtSearch"
    [(query)]="query"
    (entered)="$event && choose(rows()[0]?.match)"
  />

  @if (onChange() && !query()) {
    <div class="columns">
      <ion-button (click)="tickAll()">
        {{ t().chooseAll }}
      </ion-button>
      <ion-button class="tone-grey" (click)="tick([])">
        {{ t().chooseNone }}
      </ion-button>
    </div>
  }

  <ion-list>
    @for (row of rows(); track row.code + row.detail) {
      @if (onChange()) {
        <ion-item>
          <ion-checkbox
            labelPlacement="end"
            justify="start"
            [checked]="ticked().includes(row.code)"
            (ionChange)="choose(row.match)"
          >
            <ion-label>
              {{ row.name }}
              @if (row.detail) {
                <p class="small muted">{{ row.detail }}</p>
              }
            </ion-label>
          </ion-checkbox>
        </ion-item>
      } @else {
        <ion-item button [detail]="false" (click)="choose(row.match)">
          <ion-label>
            {{ row.name }}
            @if (row.detail) {
              <p>{{ row.detail }}</p>
            }
          </ion-label>
          @if (ticked().includes(row.code)) {
            <ion-icon class="toned" name="check" />
          }
        </ion-item>
      }
    }
  </ion-list>
  @if (rows().length === 0) {
    <app-empty icon="location" [heading]="t().noDistrict" [text]="t().noDistrictHint" />
  }

  @if (onChange()) {
    <ion-button footer class="main" (click)="dialog.close()">
      {{ t().doneWith(ticked().length) }}
    </ion-button>
  }
</app-dialog>
