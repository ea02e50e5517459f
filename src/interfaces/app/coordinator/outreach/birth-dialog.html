@let loaded = schedule.value();
@let controls = form.controls;
@let moved = preview.included().length;

<app-dialog
  [size]="waiting().length > 0 ? 'wide' : 'usual'"
  [heading]="words().born"
  [subheading]="subheading()"
>
  <app-load-state [loader]="schedule" [skeletons]="3" />
  @if (loaded && filled()) {
    <form [appForm]="saving">
      <app-two-panes>
        <div class="stack">
          <app-date-field
            [control]="controls.babyBirthDate"
            [label]="t().birthDate"
            [hint]="notYet() ? t().newDueDate : t().notYet"
          />
          @if (!notYet()) {
            <app-chips-field
              [control]="controls.babyCount"
              [label]="formWords().babyCount"
              [choices]="babyCounts()"
            />
            @for (baby of babies(); track baby) {
              <fieldset>
                <legend class="strong toned" [hidden]="$count === 1">
                  {{ formWords().nthBaby($index + 1) }}
                </legend>
                <app-baby-fields [controls]="baby" [withBirthDate]="false" />
              </fieldset>
            }
          }
          @if (waiting().length > 0) {
            <app-date-field
              [control]="controls.firstDay"
              [label]="t().firstDay"
              [hint]="t().firstDayHint"
            />
          }
        </div>
        @if (waiting().length > 0) {
          <app-preview-list [preview]="preview" [customerId]="loaded.customer.id" />
        }
      </app-two-panes>
    </form>
  }
  @if (filled()) {
    <app-preview-submit footer [preview]="preview" [submission]="saving">
      {{ t().save(moved) }}
    </app-preview-submit>
  }
</app-dialog>
