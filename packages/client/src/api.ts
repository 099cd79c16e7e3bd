import type * as core from '@countersign/core';
import type { z } from 'zod';
import { bankAccountCalls } from './bank-accounts';
import { bankFileCalls } from './bank-files';
import { bankStatementCalls } from './bank-statements';
import { incomingInvoiceCalls } from './incoming-invoices';
import { integrationCalls } from './integrations';
import { ledgerCalls } from './ledger';
import { reportCalls } from './reports';
import { signInMethodCalls } from './sign-in-methods';
import { spreadsheetCalls } from './spreadsheets';
import { supplierProposalCalls } from './supplier-proposals';
import { createTransport, type Connection, type Idempotent } from './transport';
import { upload, type UploadOptions } from './upload';

/** The request that a write is meant for, as the person last saw it. */
export interface WriteTarget extends Idempotent {
  id: string;
  version: number;
  /** For a decision: the warnings that were on screen. */
  seenWarnings?: core.WarningCode[];
}

export type Api = ReturnType<typeof createApi>;

type GoodsInAnswer = core.ExpectedDelivery | core.RequestDetail;

export function createApi(connection: Connection) {
  const transport = createTransport(connection);
  const { call, endpoint } = transport;
  const pathTo = (path: string, id: string) => `${path}/${encodeURIComponent(id)}`;

  const list =
    <Item, Query = core.PageQuery>(path: string) =>
    (params: Partial<Query> = {}) =>
      call<core.CountedPage<Item>>('GET', path, { params });

  const write = <Answer = core.RequestDetail>(
    method: string,
    { id, version, key, fingerprint, seenWarnings }: WriteTarget,
    path: string,
    body: object,
  ) =>
    call<Answer>(method, pathTo('/requests', id) + path, {
      key,
      fingerprint,
      data: { ...body, version, seenWarnings },
    });

  const action =
    <Schema extends z.ZodType<unknown, object>>(path: string) =>
    (target: WriteTarget, body: z.input<Schema>) =>
      write('POST', target, path, body);

  const itemAction =
    (path: string, verb: string) => (target: WriteTarget, itemId: string, body: z.input<typeof core.CommentInput>) =>
      write('POST', target, `${pathTo(path, itemId)}/${verb}`, body);
  const voidAction = (path: string) => itemAction(path, 'void');

  const resourceCalls = <Item, Query, Input extends z.ZodType, Change extends z.ZodType>(path: string) => ({
    list: list<Item, Query>(path),
    get: (id: string) => call<Item>('GET', pathTo(path, id)),
    create: (data: z.input<Input>, key?: string) => call<Item>('POST', path, { data, key }),
    update: (id: string, data: z.input<Change>) => call<Item>('PATCH', pathTo(path, id), { data }),
  });

  return {
    installation: () => call<core.Installation>('GET', '/installation'),
    setUp: (data: core.FirstRunInput) => call<core.Me>('POST', '/setup', { data }),
    me: () => call<core.Me>('GET', '/me'),
    chooseLanguage: (data: core.LanguageChoice) => call<core.Me>('PUT', '/me/language', { data }),
    home: () => call<core.Home>('GET', '/home'),
    nextRequest: (skip: string[]) => call<core.NextRequest>('GET', '/home/next', { params: { skip: skip.join() } }),

    sessions: {
      open: (data: core.SessionInput) => call<core.SignedIn>('POST', '/auth/session', { data }),
      list: list<core.Session>('/sessions'),
      revoke: (id: string) => call<undefined>('DELETE', pathTo('/sessions', id)),
      revokeOthers: () => call<undefined>('DELETE', '/sessions', { params: { others: true } }),
      signOut: () => call<undefined>('DELETE', '/sessions/current'),
      saveDeviceToken: (data: core.DeviceTokenInput) => call<undefined>('PUT', '/device-token', { data }),
    },

    requests: {
      list: list<core.ListedRequest, core.RequestQuery>('/requests'),
      get: (id: string) => call<core.RequestDetail>('GET', pathTo('/requests', id)),
      submit: (data: z.input<typeof core.RequestInput>, key?: string) =>
        call<core.RequestDetail>('POST', '/requests', { data, key }),
      resubmit: (target: WriteTarget, body: z.input<typeof core.RequestInput>) => write('PUT', target, '', body),
      decide: action<typeof core.DecisionInput>('/decisions'),
      review: action<typeof core.ReviewInput>('/reviews'),
      correctCategory: action<typeof core.CategoryCorrection>('/category'),
      approvalPreview: (params: core.ApprovalPreviewQuery) =>
        call<core.ApprovalPreview>('GET', '/approval-preview', { params }),
      lineSuggestions: (params: core.LineSuggestionQuery) =>
        call<core.LineSuggestions>('GET', '/line-suggestions', { params }),
      cancel: action<typeof core.CommentInput>('/cancel'),
      comment: ({ id, key, fingerprint }: Omit<WriteTarget, 'version'>, data: core.NewCommentInput) =>
        call<core.RequestDetail>('POST', `${pathTo('/requests', id)}/comments`, { data, key, fingerprint }),
      inviteSuppliers: action<typeof core.InvitationInput>('/quote-invitations'),
      remindSupplier: (target: WriteTarget, invitationId: string) =>
        write('POST', target, `${pathTo('/quote-invitations', invitationId)}/remind`, {}),
      revokeInvitation: (target: WriteTarget, invitationId: string) =>
        write('POST', target, `${pathTo('/quote-invitations', invitationId)}/revoke`, {}),
      addOffer: (target: WriteTarget, body: z.input<typeof core.OfferInput> & core.FinishedProposal) =>
        write('POST', target, '/offers', body),
      changeOffer: (target: WriteTarget, offerId: string, body: z.input<typeof core.OfferChange>) =>
        write('PATCH', target, pathTo('/offers', offerId), body),
      selectOffer: action<typeof core.SelectionInput>('/select-offer'),
      split: action<typeof core.SplitInput>('/split'),
      sendOrder: action<typeof core.OrderInput>('/send-order'),
      markOrdered: action<typeof core.OrderInput>('/mark-ordered'),
      updateOrder: (target: WriteTarget, body: z.input<typeof core.OrderInput>) =>
        write('PATCH', target, '/order', body),
      confirmOrder: action<typeof core.ConfirmationInput>('/confirm-order'),
      changeOrder: action<typeof core.OrderChangeInput>('/change-order'),
      withdrawChange: action<typeof core.CommentInput>('/withdraw-change'),
      decideChange: action<typeof core.ChangeDecisionInput>('/decide-change'),
      endOrder: action<typeof core.EndOrderInput>('/end-order'),
      reorder: (target: WriteTarget) => write('POST', target, '/reorder', {}),
      documentEndpoint: (id: string, document: 'order' | 'dossier', revision?: number) =>
        endpoint(`${pathTo('/requests', id)}/${document}.pdf${revision ? `?revision=${revision}` : ''}`),
      recordDelivery: action<typeof core.DeliveryInput>('/deliveries'),
      voidDelivery: voidAction('/deliveries'),
      returnGoods: action<typeof core.ReturnInput>('/returns'),
      voidReturn: voidAction('/returns'),
      recordInvoice: action<typeof core.InvoiceInput>('/invoices'),
      voidInvoice: voidAction('/invoices'),
      holdInvoice: itemAction('/invoices', 'hold'),
      releaseInvoice: itemAction('/invoices', 'release'),
      correctCoding: (target: WriteTarget, invoiceId: string, body: z.input<typeof core.CodingCorrection>) =>
        write('PUT', target, `${pathTo('/invoices', invoiceId)}/coding`, body),
      recordPayment: action<typeof core.PaymentInput>('/payments'),
      voidPayment: voidAction('/payments'),
      acceptOverrun: action<typeof core.AcceptanceInput>('/accept-overrun'),
      askApprover: action<typeof core.CommentInput>('/ask-approver'),
      withdrawAsk: action<typeof core.CommentInput>('/withdraw-ask'),
      declineAsk: action<typeof core.CommentInput>('/decline-ask'),
      closeFinance: action<typeof core.CommentInput>('/close-finance'),
      evaluate: action<typeof core.EvaluationInput>('/evaluation'),
      /** Answers with the new request. */
      renew: (id: string, data: z.input<typeof core.RequestInput>, key?: string) =>
        call<core.RequestDetail>('POST', `${pathTo('/requests', id)}/renew`, { data, key }),
      letEnd: action<typeof core.CommentInput>('/let-end'),
      undoLetEnd: (target: WriteTarget) => write('POST', target, '/undo-let-end', {}),
    },

    approvals: {
      list: list<core.WaitingApproval, core.ApprovalQuery>('/approvals'),
      give: (data: core.ApprovalsInput, key?: string) =>
        call<core.ApprovalsResult>('POST', '/approvals', { data, key }),
    },

    evaluations: {
      waiting: list<core.WaitingEvaluation, core.WaitingEvaluationQuery>('/evaluations/waiting'),
      give: (data: core.EvaluationsInput, key?: string) =>
        call<core.EvaluationsResult>('POST', '/evaluations', { data, key }),
    },

    /** These writes answer with the expected delivery for a receiver who does not see the request, and otherwise with its detail. */
    goodsIn: {
      list: list<core.ExpectedDelivery, core.ExpectedDeliveryQuery>('/expected-deliveries'),
      get: (id: string) => call<core.ExpectedDelivery>('GET', pathTo('/expected-deliveries', id)),
      recordDelivery: (target: WriteTarget, body: z.input<typeof core.DeliveryInput>) =>
        write<GoodsInAnswer>('POST', target, '/deliveries', body),
      returnGoods: (target: WriteTarget, body: z.input<typeof core.ReturnInput>) =>
        write<GoodsInAnswer>('POST', target, '/returns', body),
      voidEntry: (
        target: WriteTarget,
        kind: 'deliveries' | 'returns',
        id: string,
        body: z.input<typeof core.CommentInput>,
      ) => write<GoodsInAnswer>('POST', target, `${pathTo(`/${kind}`, id)}/void`, body),
    },

    files: {
      list: list<core.ListedFile, core.FileQuery>('/files'),
      /** The form holds `file`, and optionally `requestId` and `name`. */
      upload: (form: FormData, options?: UploadOptions & Pick<Idempotent, 'key'>) =>
        upload<core.FileItem>(transport, '/files', form, options),
      remove: (id: string, params?: core.FileDeletion) => call<undefined>('DELETE', pathTo('/files', id), { params }),
      uploadEndpoint: () => endpoint('/files'),
      downloadEndpoint: (id: string) => endpoint(pathTo('/files', id)),
    },

    notifications: {
      list: list<core.Notification, core.NotificationQuery>('/notifications'),
      markRead: (id: string) => call<undefined>('POST', `${pathTo('/notifications', id)}/read`, { data: {} }),
      markAllRead: () => call<undefined>('POST', '/notifications/read-all', { data: {} }),
      mailChoice: () => call<core.MailChoice>('GET', '/me/mail'),
      chooseMail: (data: core.MailChoice) => call<core.MailChoice>('PUT', '/me/mail', { data }),
      streamEndpoint: () => endpoint('/events'),
    },

    bankFiles: bankFileCalls(transport),
    bankStatements: bankStatementCalls(transport),
    incomingInvoices: incomingInvoiceCalls(transport),
    integrations: integrationCalls(transport),
    ledger: ledgerCalls(transport),
    reports: reportCalls(transport),
    signInMethods: signInMethodCalls(transport),
    spreadsheets: spreadsheetCalls(transport),
    bankAccounts: bankAccountCalls(transport),
    supplierProposals: supplierProposalCalls(transport),

    users: {
      ...resourceCalls<core.User, core.UserQuery, typeof core.UserInput, typeof core.UserChange>('/users'),
      activity: (id: string) => call<core.UserActivity>('GET', `${pathTo('/users', id)}/activity`),
      /** The waiting requests that the change would leave with nobody. */
      previewChange: (id: string, data: z.input<typeof core.UserChange>) =>
        call<core.SomeRequests>('POST', `${pathTo('/users', id)}/preview`, { data }),
      signOutEverywhere: (id: string) => call<undefined>('DELETE', `${pathTo('/users', id)}/sessions`),
      welcome: (data: core.WelcomeInput) => call<core.Welcomed>('POST', '/welcome-mails', { data }),
    },
    delegations: {
      list: list<core.DelegationView, core.DelegationQuery>('/delegations'),
      create: (data: core.DelegationInput, key?: string) =>
        call<core.DelegationView>('POST', '/delegations', { data, key }),
      remove: (id: string) => call<undefined>('DELETE', pathTo('/delegations', id)),
    },
    suppliers: {
      ...resourceCalls<core.Supplier, core.SupplierQuery, typeof core.SupplierInput, typeof core.SupplierChange>(
        '/suppliers',
      ),
      leadTime: (id: string) => call<core.LastLeadTime>('GET', `${pathTo('/suppliers', id)}/lead-time`),
      scores: (id: string) => call<core.SupplierScores>('GET', `${pathTo('/suppliers', id)}/scores`),
      setCreditorNumber: (id: string, data: core.CreditorNumberInput) =>
        call<core.Supplier>('PUT', `${pathTo('/suppliers', id)}/creditor-number`, { data }),
      getHold: (id: string) => call<core.SupplierHold>('GET', `${pathTo('/suppliers', id)}/hold`),
      hold: (id: string, data: z.input<typeof core.CommentInput>) =>
        call<core.SupplierHold>('POST', `${pathTo('/suppliers', id)}/hold`, { data }),
      release: (id: string, data: z.input<typeof core.CommentInput>) =>
        call<core.SupplierHold>('POST', `${pathTo('/suppliers', id)}/release`, { data }),
    },
    costCentres: {
      ...resourceCalls<
        core.CostCentre,
        core.CostCentreQuery,
        typeof core.CostCentreInput,
        typeof core.CostCentreChange
      >('/cost-centres'),
      list: list<core.ListedCostCentre, core.CostCentreQuery>('/cost-centres'),
      get: (id: string, params: Partial<core.YearQuery> = {}) =>
        call<core.CostCentre>('GET', pathTo('/cost-centres', id), { params }),
      copyBudgets: (data: core.BudgetCopyInput) => call<core.BudgetsCopied>('POST', '/budgets/copy', { data }),
    },
    categories: resourceCalls<core.Category, core.CategoryQuery, typeof core.CategoryInput, typeof core.CategoryChange>(
      '/categories',
    ),
    ledgerAccounts: resourceCalls<
      core.LedgerAccount,
      core.CodingListQuery,
      typeof core.LedgerAccountInput,
      typeof core.LedgerAccountChange
    >('/ledger-accounts'),
    taxCodes: resourceCalls<core.TaxCode, core.CodingListQuery, typeof core.TaxCodeInput, typeof core.TaxCodeChange>(
      '/tax-codes',
    ),
    codingChoices: () => call<core.CodingChoices>('GET', '/coding-choices'),
    reviewRules: {
      ...resourceCalls<
        core.ReviewRuleView,
        core.ReviewRuleQuery,
        typeof core.ReviewRuleInput,
        typeof core.ReviewRuleChange
      >('/review-rules'),
      remove: (id: string) => call<undefined>('DELETE', pathTo('/review-rules', id)),
    },
    exchangeRates: {
      list: list<core.ExchangeRate, core.RateQuery>('/exchange-rates'),
      set: (currency: string, data: z.input<typeof core.RateChange>) =>
        call<core.ExchangeRate>('PUT', pathTo('/exchange-rates', currency), { data }),
      remove: (currency: string) => call<undefined>('DELETE', pathTo('/exchange-rates', currency)),
    },
    company: {
      get: () => call<core.Company>('GET', '/company'),
      update: (data: z.input<typeof core.CompanyChange>) => call<core.Company>('PATCH', '/company', { data }),
      audit: list<core.AuditEntry, core.AuditQuery>('/audit'),
      summary: () => call<core.CompanySummary>('GET', '/company/summary'),
      restoreNotice: () => call<core.RestoreNotice>('GET', '/company/restore-notice'),
      dismissRestoreNotice: () => call<undefined>('DELETE', '/company/restore-notice'),
      sendTestMail: () => call<core.MailHealth>('POST', '/company/test-mail', { data: {} }),
      logoUrl: (logoId: string) => endpoint(`/company/logo?id=${logoId}`).url,
    },
  };
}
