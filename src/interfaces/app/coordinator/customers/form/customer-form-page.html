@let controls = form.controls;

<app-page
  width="wide"
  [heading]="id() ? t().edit : t().add"
  [back]="id() ? '/coordinator/customers/' + id() : '/coordinator/customers'"
>
  <app-load-state [loader]="saved" />
  @if (filled()) {
    <form [appForm]="saving">
      <div class="panes">
        <ion-card class="stack">
          <h2>{{ t().contact }}</h2>
          <app-select-field
            [control]="controls.service"
            [label]="names().service"
            [choices]="services()"
          />
          <app-text-field
            kind="name"
            [control]="controls.motherName"
            [label]="adult() ? t().patientName : t().motherName"
          />
          <app-text-field kind="phone" [control]="controls.phone" [label]="names().phone" />
          @if (leftOver.removed(); as draft) {
            <app-notice compact tone="blue"
              >{{ t().leftOverRemoved(draft.motherName || draft.phone) }}
              <ion-button action (click)="leftOver.putBack()">{{ t().putBack }}</ion-button>
            </app-notice>
          }
          <app-duplicate-phone [phone]="typed().phone" [customerId]="id()" />
          @if (!id() && !enquiryId()) {
            <app-earlier-enquiries [phone]="typed().phone" />
          }
          <app-checkbox-field [control]="controls.consent" [label]="t().consent" />
          <app-address-requests [customerId]="id()" />
          <app-text-field
            [control]="controls.address"
            [label]="names().address"
            [placeholder]="
              typed().service === 'hospital_patient' ? t().hospitalHint : t().addressHint
            "
          />
          <app-district-field
            [control]="controls.district"
            [wardControl]="controls.ward"
            [label]="names().district"
          />
          <app-text-field
            optional
            [control]="controls.mapLink"
            [label]="t().mapLink"
            [hint]="mapHint()"
            [errors]="mapErrors()"
          />
          <app-text-field optional [control]="controls.landmark" [label]="names().landmark" />
          @if (pinInDoubt()) {
            <app-checkbox-field
              [control]="controls.keepCoordinates"
              [label]="t().keepPin"
              [hint]="t().pinLost"
            />
          }
          <app-text-field
            optional
            kind="name"
            [control]="controls.contactName"
            [label]="names().contactName"
          />
          <app-text-field
            optional
            kind="phone"
            [control]="controls.contactPhone"
            [label]="names().contactPhone"
          />
        </ion-card>

        <div class="stack loose">
          @if (!adult()) {
            <ion-card class="stack">
              <h2>
                {{ t().babies }} <span class="field-optional">({{ words().optional }})</span>
              </h2>
              <app-chips-field
                [control]="controls.babyCount"
                [label]="t().babyCount"
                [choices]="babyCounts()"
                [hint]="keptBabies() > 1 ? t().babyCountHint : undefined"
              />
              <fieldset>
                <legend class="strong toned" [hidden]="typed().babyCount === 1">
                  {{ t().nthBaby(1) }}
                </legend>
                <app-baby-fields [controls]="controls" [mayLeave]="!!typed().babyId" />
              </fieldset>
              @for (
                baby of controls.otherBabies.controls.slice(0, typed().babyCount - 1);
                track baby
              ) {
                <hr />
                <fieldset>
                  <legend class="strong toned">{{ t().nthBaby($index + 2) }}</legend>
                  <app-baby-fields
                    [controls]="baby.controls"
                    [mayLeave]="!!baby.value.babyId"
                    [birthDateHint]="baby.value.babyBirthDate ? undefined : t().sameBirthDate"
                  />
                </fieldset>
              }
            </ion-card>
          }
          <ion-card class="stack">
            <h2>
              {{ t().notesHeading }} <span class="field-optional">({{ words().optional }})</span>
            </h2>
            <app-notes-field
              [control]="controls.offerNote"
              [label]="names().offerNote"
              [hint]="t().offerNoteHint"
              [phrases]="adult() ? t().patientPhrases : t().birthPhrases"
            />
            <app-text-field
              kind="multiline"
              [control]="controls.notes"
              [label]="adult() ? t().careNotes : names().notes"
              [hint]="t().notesHint"
            />
          </ion-card>
        </div>
      </div>
    </form>
  }
  @if (theirChanges().length > 0) {
    <app-notice footer tone="amber" icon="compare" tabindex="0" [heading]="t().theirChanges">
      @for (line of theirChanges(); track $index) {
        <p class="typed">{{ line }}</p>
      }
    </app-notice>
  }
  @if (filled()) {
    <app-submit footer [submission]="saving" [icon]="id() ? 'check' : 'calendar'">
      {{ id() ? actions().save : t().saveAndBook }}
    </app-submit>
  }
</app-page>
