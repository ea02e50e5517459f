<app-page [heading]="t().title" back="/nurse" [refresh]="refresher">
  @if (sync.state(); as state) {
    <ion-card class="summary" role="status">
      @let said = summary();
      <app-disc [icon]="said.icon" [tone]="said.tone" />
      <div class="grow">
        <p class="title">{{ said.title }}</p>
        <p class="small muted">{{ said.detail }}</p>
      </div>
    </ion-card>

    @if (state.unreadable) {
      <app-notice tone="amber">{{ t().needsUpdate }}</app-notice>
    }
    @if (webApp.updateReady()) {
      <app-notice icon="download">
        {{ webWords().updateReady }}
        <ion-button action (click)="webApp.update()">
          {{ webWords().update }}
        </ion-button>
      </app-notice>
    }

    @for (group of openGroups; track group) {
      @if (groups().get(group); as lines) {
        <h2>{{ t().groups[group] }}</h2>
        <div class="list" role="list">
          @for (line of lines; track line.id) {
            <app-sync-item [line]="line" />
          }
        </div>
      }
    }
    @if (groups().get('done'); as lines) {
      <ion-accordion-group [value]="groups().size === 1 ? 'open' : undefined"
        ><ion-accordion value="open"
          ><ion-item slot="header"
            ><ion-label>{{ t().groups.done }} ({{ lines.length }})</ion-label></ion-item
          >
          <div slot="content" class="list" role="list">
            @for (line of lines; track line.id) {
              <app-sync-item [line]="line" />
            }
          </div> </ion-accordion
      ></ion-accordion-group>
    }

    @if (agenda.profile()?.active ? agenda.window() : null; as days) {
      <div class="stack small muted">
        <app-icon-line icon="offline">{{ t().worksOffline }}</app-icon-line>
        <app-icon-line icon="calendar">
          {{ t().window(days.firstDay | day: 'dayMonth', days.lastDay | day: 'dayMonth') }}
        </app-icon-line>
      </div>
    }
    @if (webApp.installable()) {
      <app-notice icon="phone">
        {{ webWords().installHint }}
        <ion-button action (click)="webApp.install()">
          {{ webWords().install }}
        </ion-button>
      </app-notice>
    }
  } @else {
    <app-skeleton [count]="2" />
  }

  <ion-button footer class="main" [attr.aria-busy]="sync.busy()" (click)="sync.run()">
    <ion-icon slot="start" [name]="unsent() ? 'cloud-upload' : 'refresh'" />
    {{ unsent() ? t().sendNow : t().refreshNow }}
  </ion-button>
</app-page>
