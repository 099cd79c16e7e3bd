import { ACCOUNT_FORMS } from './account-forms';
import { ORDER_FORMS } from './order-forms';
import { OTHER_FORMS } from './other-forms';
import { PRICE_FORMS } from './price-forms';
import { PROPOSAL_FORMS } from './proposal-forms';
import { RENEWAL_FORMS } from './renewal-forms';
import { REQUEST_FORMS } from './request-forms';

/**
 * Every form in the app. The key is its function's name in the source. The value takes the test's company and gives:
 *
 * - `by`: who fills it in.
 * - `prepare`: makes a new request for it, once for each trial.
 * - `screen` of that request and the buttons that `open` the form.
 * - `fill`: what to type, by label. `choose` enters whatever is not typed. With `chooseTypes`, it also types
 *   in fields that share a label.
 * - `submit`: the button that saves it, or a function where none does. `confirm` is that of a second step.
 * - `stored`: part of the request once it is saved, and `shows`: texts that are on screen then. A form that
 *   deletes its own row names the text that it `removes`.
 * - `steps`: how many entries it adds to the timeline, if more than one.
 * - `edit`: what to change after a lost reply. It is required if the form has fields and sends them.
 *   `afterEdit` is for a form that can go on to save that change too.
 * - `conflict`, if the form starts from stored values: a colleague's `change`, the `fields` that must follow it, the
 *   `notes` under them and what is `stored` in the end. `submit` names the button if it is another by then.
 * - `race`, in its place, if the form sends no version: a `change` that reaches the server just before the form does.
 *   The form is then either `refused` in these words, or ends as usual. Its other values replace the entry's own.
 * - `noConflict`: why nobody else can get in the form's way. A form that meets no conflict fails without it.
 *
 * A form that is about no request gives its `path` and a way to `read` what is stored. A `local` one sends nothing,
 * and one that is `keptAsDraft` does not ask before a reload.
 */
export const FORMS = {
  ...REQUEST_FORMS,
  ...PRICE_FORMS,
  ...ORDER_FORMS,
  ...PROPOSAL_FORMS,
  ...RENEWAL_FORMS,
  ...ACCOUNT_FORMS,
  ...OTHER_FORMS,
};

/** What a function in the source uses if it is a form, or a part of one. */
export const SIGN_OF_A_FORM =
  /\b(useForm|useValidatedForm|useRecoverableForm|useSubmission|useRequestWrite|useUploads)[(<]|<(FormSheet|ConfirmSheet|ConfirmWithCommentSheet|ActionForm|SubmitControl)\s/;

export const NOT_TRIED = [
  // The parts that forms are built from.
  ...['ConfirmWithCommentSheet', 'ConfirmSheet', 'FormSheet', 'ActionForm', 'useValidatedForm', 'useRecoverableForm'],
  // Only a phone asks for the server's address. The journeys under Jest try that form.
  'ServerForm',
  // Its button only opens `SplitSheet`.
  'SplitPlanner',
  // A part of `InvoiceSheet`.
  'useInvoiceFile',
];
