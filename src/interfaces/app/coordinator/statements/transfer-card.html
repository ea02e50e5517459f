@let status = line().status;
<ion-card role="article" [attr.aria-label]="(line().amount | money) + ', ' + place()">
  <div class="stack tight told">
    <div class="cluster">
      <span class="title numeric">{{ line().amount | money }}</span>
      <app-badge [tone]="look().tone" [icon]="look().icon">{{ t().statuses[status] }}</app-badge>
    </div>
    <p class="small muted">{{ place() }}</p>
    <p class="small">{{ line().message }}</p>
  </div>
  <div class="stack whose">
    @if (line().customer; as customer) {
      <div class="spread">
        <div class="stack tight">
          <p class="strong">{{ customer.name }}</p>
          <p class="small muted">{{ describePayer(customer, language()) }}</p>
        </div>
        @if (status === 'recorded') {
          <ion-button fill="clear" [routerLink]="['/coordinator/customers', customer.id]">
            {{ t().openAccount }}
          </ion-button>
        }
      </div>
    }
    @if (status !== 'set_aside') {
      @for (suggestion of line().suggestions; track suggestion.customer.id) {
        <app-payer-suggestion
          [suggestion]="suggestion"
          [isLikely]="$first && namesPayer(suggestion)"
          [busy]="busy()"
          (answered)="answered.emit($event)"
        />
      }
    }
    @if (status !== 'recorded') {
      @let hasOne = line().customer || (status !== 'set_aside' && line().suggestions.length > 0);
      <div class="cluster">
        <ion-button fill="outline" [disabled]="busy()" (click)="findPayer()">
          {{ hasOne ? t().otherCustomer : t().findCustomer }}
        </ion-button>
        @if (status !== 'set_aside') {
          <ion-button fill="clear" [disabled]="busy()" (click)="answered.emit({})">
            {{ t().setAside }}
          </ion-button>
        }
      </div>
    }
  </div>
</ion-card>
