@let loaded = enquiry.value();

<app-page
  back="/coordinator/enquiries"
  [heading]="loaded?.motherName ?? t().one"
  [subheading]="loaded ? t().one : undefined"
  [refresh]="enquiry"
>
  @if (loaded && !loaded.closedAt) {
    <ion-button actions (click)="reloadAfter(edit(loaded))">
      <ion-icon slot="start" name="edit" /> {{ actions().edit }}
    </ion-button>
  }
  <app-load-state [loader]="enquiry" />
  @if (loaded) {
    @if (erasedAt(); as day) {
      <app-notice tone="grey" [heading]="t().closed + ': ' + loaded.closeReason">
        {{ t().erasedOn(day | day: 'date') }}
        <ion-button action [attr.aria-busy]="reopening.busy()" (click)="reopening.run()">
          {{ t().reopen }}
        </ion-button>
        <ion-button action [attr.aria-busy]="erasing.busy()" (click)="erase(loaded)">
          {{ t().erase }}
        </ion-button>
      </app-notice>
    }
    <ion-card class="stack">
      <app-call-button class="numeric" [phone]="loaded.phone">
        {{ loaded.phone | phone }}
      </app-call-button>
      <dl class="facts">
        @for (fact of facts(); track fact.name) {
          <div>
            <dt>{{ fact.name }}</dt>
            <dd class="typed">{{ fact.text }}</dd>
          </div>
        }
      </dl>
    </ion-card>
    @if (!loaded.closedAt) {
      <div class="columns">
        <ion-button fill="outline" (click)="reloadAfter(callLater(loaded))">
          <ion-icon slot="start" name="time" /> {{ t().later }}
        </ion-button>
        <ion-button fill="outline" (click)="close(loaded)">
          <ion-icon slot="start" name="close" /> {{ t().close }}
        </ion-button>
      </div>
    }
  }
  @if (loaded) {
    <ion-button footer class="main" (click)="convert()">
      <ion-icon slot="start" name="people" /> {{ t().convert }}
    </ion-button>
  }
</app-page>
