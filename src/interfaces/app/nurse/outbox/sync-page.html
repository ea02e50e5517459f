<app-page [heading]="t().title" back="/nurse" [refresh]="refresher">
  @if (sync.state(); as state) {
    <section class="card summary" role="status">
      <app-disc
        [icon]="unsent() ? 'cloud-upload' : 'cloud-done'"
        [tone]="unsent() ? 'amber' : 'green'"
      />
      <div class="grow">
        <p class="title">{{ unsent() ? t().waitingCount(unsent()) : t().allSent }}</p>
        <p class="small muted">{{ unsent() ? progress() : freshness() }}</p>
      </div>
    </section>

    @if (state.unreadable) {
      <app-notice tone="amber">{{ t().needsUpdate }}</app-notice>
    }
    @if (webApp.updateReady()) {
      <app-notice icon="download">
        {{ webWords().updateReady }}
        <button action type="button" class="button" (click)="webApp.update()">
          {{ webWords().update }}
        </button>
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
      <details class="card" [open]="groups().size === 1">
        <summary>{{ t().groups.done }} ({{ lines.length }})</summary>
        <div class="list" role="list">
          @for (line of lines; track line.id) {
            <app-sync-item [line]="line" />
          }
        </div>
      </details>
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
        <button action type="button" class="button" (click)="webApp.install()">
          {{ webWords().install }}
        </button>
      </app-notice>
    }
  } @else {
    <app-skeleton [count]="2" />
  }

  <button
    footer
    type="button"
    class="button main"
    [attr.aria-busy]="sync.busy()"
    (click)="sync.run()"
  >
    <app-icon [name]="unsent() ? 'cloud-upload' : 'refresh'" />
    {{ unsent() ? t().sendNow : t().refreshNow }}
  </button>
</app-page>
