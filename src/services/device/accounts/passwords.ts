import { inject, Injectable } from '@angular/core';
import type { SignedIn } from '#types/accounts/account';
import { changePassword, redeemCode, register, signIn } from '#types/contract/accounts';
import type { RequestOf } from '#types/contract/operation';
import type { ProblemCode } from '#types/core/problem';
import { Api } from '../api/api';
import { isRefusal, problemCodeOf } from '../api/api-failure';

/**
 * The requests that set a password. After a lost reply the server refuses their repetition, since
 * the first one used up the number, the code or the old password. The new password then shows
 * whether it had worked.
 */
@Injectable({ providedIn: 'root' })
export class Passwords {
  private readonly api = inject(Api);
  private changeUnanswered = false;

  register(request: RequestOf<typeof register>): Promise<SignedIn> {
    return this.orSignIn(this.api.call(register, request), 'duplicate', request.body);
  }

  redeemCode(request: RequestOf<typeof redeemCode>): Promise<SignedIn> {
    return this.orSignIn(this.api.call(redeemCode, request), 'wrong_credentials', request.body);
  }

  async change({ body }: RequestOf<typeof changePassword>): Promise<void> {
    try {
      await this.api.call(changePassword, { body });
    } catch (error) {
      this.changeUnanswered ||= !isRefusal(error);
      // Only after a lost reply, since each check counts as a guess at the password.
      if (!this.changeUnanswered || problemCodeOf(error) !== 'invalid') throw error;
      await this.api.call(changePassword, { body: { ...body, currentPassword: body.password } });
    }
    this.changeUnanswered = false;
  }

  private async orSignIn(
    attempt: Promise<SignedIn>,
    repeatCode: ProblemCode,
    { phone, password }: RequestOf<typeof signIn>['body'],
  ): Promise<SignedIn> {
    try {
      return await attempt;
    } catch (error) {
      if (problemCodeOf(error) !== repeatCode) throw error;
      return this.api.call(signIn, { body: { phone, password } }).catch((second: unknown) => {
        throw problemCodeOf(second) ? error : second;
      });
    }
  }
}
