@let kind = request().kind;
@let loaded = session.value();
@let open = filled() && loaded?.session?.status === 'scheduled';
@let count = preview.included().length;

<app-dialog
  size="wide"
  [heading]="t().headings[kind]"
  [subheading]="loaded?.session | sessionTitle"
>
  <app-load-state [loader]="session" [skeletons]="2" />
  @if (loaded && open) {
    @if (scopes().length > 1) {
      <app-segment [label]="t().appliesTo" [choices]="scopes()" [(value)]="scope" />
    }
    <form [appForm]="saving">
      <app-two-panes>
        <div class="stack">
          @if (kind === 'move') {
            <app-free-times
              [controls]="form.controls"
              [typed]="typed()"
              [schedule]="loaded"
              [nurse]="typed().nurse ?? loaded.session"
              [moving]="inScope()"
            />
            <app-move-fields
              [controls]="form.controls"
              [day]="typed().day"
              [session]="loaded.session"
              [weekdays]="inScope().length > 1 ? weekdays() : []"
            />
          }
          @if (kind === 'move' || kind === 'reassign') {
            <app-nurse-field
              [control]="form.controls.nurse"
              [label]="words().nurse"
              [placeholder]="kind === 'move' ? t().sameNurse : undefined"
              [question]="question()"
              [exceptId]="kind === 'reassign' ? soleNurseId() : null"
              [allowClash]="preview.rows().length > 1"
            />
          }
          @let incoming = typed().nurse;
          @if (incoming && incoming.nurseId && inScope().length > 1) {
            <app-alternates
              [first]="incoming"
              [rows]="preview.rows()"
              [customerId]="loaded.customer.id"
              [(nurses)]="alternates"
            />
          }
          @if (mayPublish() && !loaded.customer.openOfferId) {
            <app-checkbox-field [control]="form.controls.publish" [label]="t().publish" />
          }
          @if (outgoing(); as outgoing) {
            <app-checkbox-field
              [control]="form.controls.handover"
              [label]="
                incoming && incoming.nurseName
                  ? t().handOver(names.full(incoming.nurseId, incoming.nurseName))
                  : t().release
              "
              [hint]="t().mainNurseNow(outgoing)"
            />
          }
          <ng-template #reason>
            <app-notes-field
              optional
              [control]="form.controls.reason"
              [label]="t().reason"
              [phrases]="t().reasons"
            />
          </ng-template>
          @if (kind === 'cancel') {
            <ng-container [ngTemplateOutlet]="reason" />
          } @else {
            <ion-accordion-group
              ><ion-accordion value="reason">
                <ion-item slot="header"
                  ><ion-label>{{ t().addReason }}</ion-label></ion-item
                >
                <div slot="content">
                  <ng-container [ngTemplateOutlet]="reason" />
                </div> </ion-accordion
            ></ion-accordion-group>
          }
        </div>
        <app-preview-list
          [class.first]="kind === 'cancel' || !!request().startAt"
          [preview]="preview"
          [customerId]="loaded.customer.id"
        />
      </app-two-panes>
    </form>
  } @else if (loaded && filled()) {
    <app-notice tone="amber">{{ t().notScheduled }}</app-notice>
  }
  @if (open && overlap(); as overlap) {
    <app-notice footer tone="amber">{{ words()[overlap] }}</app-notice>
  }
  @if (open) {
    <app-preview-submit
      footer
      [preview]="preview"
      [submission]="saving"
      [danger]="kind === 'cancel'"
      [blocked]="count === 0 || overlap() === 'overlapsItself'"
    >
      {{ count ? t().confirm[deed()](count) : t().nothingYet }}
    </app-preview-submit>
  }
</app-dialog>
