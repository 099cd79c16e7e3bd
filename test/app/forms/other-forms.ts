// The forms that are about no stored request. `list.ts` says what an entry holds.
import { SAMPLES } from '../../support/sample-files';
import { withSession } from '../../support/signing-in';
import { addLine, storedText } from '../steps';

const newDraft = () => `/requests/new?draft=${crypto.randomUUID()}`;
const itemsOf = async (listing) => (await listing).items;

/** A sheet that adds to the draft, whose lines are then read from the screen. */
const addingLines = (requester) => ({
  by: requester,
  local: true,
  noConflict: 'It changes only a draft on this device',
  path: newDraft,
  read: async (_, app) => ({
    lines: await app.button(/^File/).count(),
    sent: await itemsOf(requester.requests.list()),
  }),
  stored: { lines: 1, sent: [] },
  shows: ['€30.00'],
});

/** Reads only what was added to a list, which has its newest item first, since `prepare`. */
const addingTo = (list) => ({
  prepare: async () => (await itemsOf(list())).length,
  read: async (earlier) => (await itemsOf(list())).reverse().slice(earlier),
});

export const OTHER_FORMS = {
  RequestForm: ({ requester, admin, day }) => ({
    ...addingTo(requester.requests.list),
    by: requester,
    path: newDraft,
    keptAsDraft: true,
    choose: (app) => addLine(app, 'File', '3', '10'),
    fill: { Title: 'Hand tools', 'Needed by': day(14), 'Cost centre': 'WS' },
    edit: { Title: 'Power tools' },
    submit: 'Submit',
    stored: [{ title: 'Hand tools' }],
    shows: ['Timeline', 'Hand tools'],
    race: {
      change: () => admin.costCentres.create({ code: 'OF', name: 'Office' }),
      refused: 'Choose one of the company’s active cost centres',
    },
  }),

  LineSheet: ({ requester }) => ({
    ...addingLines(requester),
    open: ['Add line', 'Add a link'],
    fill: { Description: 'File', Quantity: '3', 'Estimated unit price': '10', Link: 'birch.test/file' },
    submit: 'Save line',
  }),

  LineImport: ({ requester }) => ({
    ...addingLines(requester),
    open: ['Import from a spreadsheet'],
    fill: { 'Or paste cells': 'File\t3\tpcs\t10' },
    submit: 'Continue',
    confirm: 'Add 1 line',
  }),

  FilesScreen: ({ requester }) => ({
    ...addingTo(requester.files.list),
    by: requester,
    path: () => '/files',
    open: ['Upload'],
    submit: (app) => app.sheet.pickFiles('Pick a file', { 'drawing.pdf': SAMPLES.pdf }),
    stored: [{ name: 'drawing.pdf' }],
    shows: ['My own files', 'drawing.pdf'],
    noConflict: 'It adds a private file, which depends on nothing that others can change',
  }),

  AwaySheet: ({ head, admin, hire, day }) => ({
    by: head,
    async prepare() {
      const [earlier] = await itemsOf(head.delegations.list());
      await (earlier ? head.delegations.remove(earlier.id) : hire('Dana Deputy', ['pre_approver']));
    },
    path: () => '/profile',
    open: [/^I’m away/],
    choose: async (app) => {
      await app.press('Deputy');
      await app.sheet.press(/^Dana Deputy/);
    },
    fill: { 'Last day': day(5) },
    edit: { 'Last day': day(6) },
    submit: 'Save absence',
    read: () => itemsOf(head.delegations.list()),
    stored: [{ endsOn: day(5) }],
    shows: ['Dana Deputy stands in for you'],
    race: {
      async change() {
        const [deputy] = await itemsOf(admin.users.list({ q: 'Dana' }));
        await admin.delegations.create({ fromUserId: head.id, toUserId: deputy.id, startsOn: day(), endsOn: day(2) });
      },
      refused: 'Dana Deputy already stands in on some of these days',
    },
  }),

  DelegationRow: ({ head, admin, hire, day }) => ({
    by: head,
    async prepare() {
      const deputy = await hire('Dana Deputy', ['pre_approver']);
      return head.delegations.create({ toUserId: deputy.id, startsOn: day(), endsOn: day(5) });
    },
    path: () => '/profile',
    open: [/^End Dana Deputy’s cover/],
    submit: 'End cover',
    read: () => itemsOf(head.delegations.list()),
    stored: [],
    removes: 'Dana Deputy stands in for you',
    race: { change: ({ id }) => admin.delegations.remove(id) },
  }),

  MailSheet: ({ head }) => ({
    by: head,
    prepare: () => head.notifications.chooseMail({ timing: 'at_once' }),
    path: () => '/profile',
    open: [/^Mail/],
    choose: (app) => app.choose('Daily only'),
    submit: 'Save',
    read: head.notifications.mailChoice,
    stored: { timing: 'daily' },
    shows: ['Daily only'],
    noConflict: 'Only its owner can change it, and of two choices another device can only have made the same one',
  }),

  SignOutSheet: ({ requester }) => ({
    by: requester,
    local: true,
    noConflict: 'Its one choice concerns the drafts on this device',
    path: newDraft,
    async choose(app) {
      await app.fill({ Title: 'Leaving present' });
      await app.press('Save draft');
      await app.openTab('Profile');
      await app.press('Sign out');
      await app.sheet.locator.getByRole('checkbox').click();
    },
    submit: 'Sign out',
    read: async (_, app) => ({ hasDraft: (await storedText(app)).includes('Leaving present') }),
    stored: { hasDraft: false },
    shows: ['Sign in to your company'],
  }),

  RevokeSheet: (company) => ({
    by: company.head,
    prepare: () => withSession(company, company.head),
    path: () => '/sessions',
    open: ['Refresh', 'Revoke all other sessions'],
    submit: 'Revoke',
    read: () =>
      company.services.db.query
        .selectFrom('sessions')
        .select('platform')
        .where('userId', '=', company.head.id)
        .execute(),
    stored: [{ platform: 'web' }],
    shows: ['You are not signed in anywhere else'],
    race: { open: ['Refresh', 'Revoke Test phone'], change: (phone) => phone.sessions.signOut() },
  }),
};
