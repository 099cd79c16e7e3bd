import { msg } from '../../platform/messages';
import { lastOf, type Check } from './check';

/** Other terms, or an answer that nobody gave, would silence a contract's reminder. */
export const checkRenewal: Check = function* ({ request }, entries) {
  const { renewsOn = null, noticeDays = null } =
    lastOf(entries, 'submitted', 'resubmitted', 'split_off', 'reordered') ?? {};
  if (request.renewsOn !== renewsOn || request.noticeDays !== noticeDays) yield msg('verify.request.otherRenewalTerms');

  const answer = lastOf(entries, 'renewed', 'renewal_fell_through', 'let_end', 'let_end_undone');
  const isSealed =
    request.renewalOfId === (entries[0]?.renewalOf?.id ?? null) &&
    request.renewalId === (answer?.kind === 'renewed' ? answer.renewedAs?.id : null) &&
    (request.letEndOn !== null) === (answer?.kind === 'let_end');
  if (!isSealed) yield msg('verify.request.otherRenewal');
};
