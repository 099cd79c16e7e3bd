// The words that an import recognises, besides those that an export writes. Nobody is shown them, and only the server
// loads them. Case, accents, spaces and punctuation do not count. A few are from languages that have no catalogue yet.

/** What a column may be called, the likeliest first. The export's own header comes first, unless it is listed. */
export const headers = {
  personName: 'full name, display name, employee name, staff name, employee, person',
  firstName: 'given name, forename, first',
  lastName: 'surname, family name, last',
  secondLastName: 'second surname',
  email: 'work email, business email, primary email, mail',
  personEmail: 'company email, user principal name',
  department: 'dept, department name, division, team',
  roles: 'role',
  approvalLimit: 'limit, spending limit, signing limit',
  limitCurrency: 'limit currency',
  currency: 'currency code, ccy, curr, crcy, valuta, waluta',
  phone: 'mobile, mobile phone, mobile number, phone number, telephone, tel',
  active: 'activated, is active, enabled, account enabled, status',
  supplierName: `supplier name, vendor name, company name, business name, legal name, supplier, vendor, company,
    organisation, organization, display name`,
  taxNumber:
    'tax id, tax no, vat number, vat id, vat no, vat registration number, vat reg no, vat, tin, ein, abn, gstin',
  taxCountry: 'vat country, vat country code',
  supplierCategory: 'supplier category, supplier group, group, industry',
  supplierEmail: 'order email, contact email',
  street: `street address, street and number, street name, street 1, address line 1, address 1, po address line 1,
    billing street, billing address, postal address, address, straat`,
  houseNumber: 'house no, street number, street no, building number, huisnummer',
  street2: 'address 2, street address 2, po address line 2, billing street 2',
  postcode: 'postal code, zip, zip code, zip/postal code, po postal code, billing zip, billing postal code',
  town: 'city, town/city, city/town, po city, billing city, plaats',
  country: 'country/region, country code, country/region code, po country, billing country',
  paymentDays: `net days, due days, credit days, days to pay, payment terms, payment term, terms of payment, terms,
    betalingstermijn`,
  creditorNumber: 'creditor no, creditor account',
  supplierNumber: 'supplier number, vendor number, vendor no',
  language: 'language code, lang, locale, preferred language, correspondence language',
  costCentreCode: `cost centre code, cost center code, cost centre number, cost center number, cost centre id,
    cost center id, cost centre, cost center, number, no, id`,
  costCentreName: 'cost centre name, cost center name, cost centre, cost center, title, description',
  budget: 'annual budget, yearly budget, budget amount',
  owner: `owner email, owner e-mail address, budget owner, cost centre owner, cost center owner, budget holder,
    owner name, person responsible, responsible`,
  year: 'budget year, financial year, fiscal year, fy',
  currencyCode: 'iso code, code',
  rate: 'exchange rate, fx rate',
  date: 'rate date, as of, as at, valid from, effective date, start date, updated, last updated, day',
  units: 'unit, per, nominal, amount, quantity, multiplier, factor',
  base: 'from currency',
  categoryName: 'category name, category, spend category, product category, commodity',
  expenseAccount: 'expense account',
  account: 'account number, account no, account code, ledger account, gl account, nominal code, account',
  number: 'number, no, nr',
  accountName: 'account name, title, description, account',
  ruleName: 'rule name, rule, review, team',
  reviewers: 'reviewer, reviewed by, reviewer emails, approvers, approver',
  costCentre: 'cost centre code, cost center code, cost center',
  above: 'above amount, threshold, over, more than, amount, limit',
  iban: 'iban number, iban no, iban code, bank account, bank account number, account number',
  bic: 'swift, swift code, bic code, swift/bic, bic/swift',
  holder: 'account holder name, account name, bank account name, beneficiary, beneficiary name, payee',
  taxCode: 'tax code, vat code, tax key',
  taxName: 'tax name, description, title',
  taxRate: 'tax rate, vat rate, percentage, percent',
  reverseCharge: 'is reverse charge',
  taxAccount: 'vat account, input tax account',
  description: 'item description, product description, product name, item name, name, title, product, item, article',
  quantity: 'qty, order qty, order quantity, count',
  unit: 'uom, unit of measure',
  estUnitPrice: 'estimated unit price, price per unit, price each, unit cost, cost each, price, each',
  link: 'url, product link, product url, item link, item url, product page, web link, hyperlink',
  discount: 'disc, discount percent, discount amount, line discount, rebate',
};

export const roles = {
  requester: 'requestor',
  pre_approver: '',
  buyer: 'purchaser, purchasing',
  final_approver: '',
  receiver: 'goods receiver, goods-in, receiving',
  finance: 'finance user, accounting, accountant',
  auditor: '',
  admin: 'admin',
};

export const words = {
  yes: 'y, true, 1, x, on, active, activated, enabled',
  no: 'n, false, 0, off, inactive, deactivated, disabled, suspended, terminated, left',
  unlimited: 'no limit',
  /** Between two roles. */
  and: 'and',
  /** For this language itself, in a Language column. Its code and its name in each language are known already. */
  language: 'eng, enu',
  /** Payment terms of 0 days. */
  atOnce: `on receipt, upon receipt, due on receipt, due upon receipt, payable on receipt, payable upon receipt,
    immediate, immediately, immediate payment, due immediately`,
  /** The single words that may stand beside the number in payment terms. */
  besideDays: 'd, day, days, n, net, dagen',
  /** The single words that make a row a total, and those that may stand beside them. */
  total: `total, totals, subtotal, subtotals, grandtotal, due, payable, sum, totale, subtotale, totaal, subtotaal, totalt,
    summa, razem, celkem, toplam, итого`,
  besideTotal: `sub, grand, order, basket, cart, quote, invoice, estimated, budget, amount, balance, price, cost, net,
    gross, in, inc, incl, including, ex, exc, excl, excluding, vat, tax`,
  /** In a header, they say that the figures are not in single units. So does `per` before 100 or 1,000. */
  scaled: 'thousand, thousands, million, millions, mn',
  per: 'per, in, x',
  /** Headers that tell a line's total from its unit price. A star stands for any letters. */
  lineTotal: `*total*, *amount*, ext*, price, cost, value, line price, line cost, line value, net price, net cost,
    net value, net, sum`,
  notLineTotal: `*weight*, *qty*, *quantity*, *units*, *items*, *pcs*, *pieces*, tax*, vat*, disc*, saving*, total tax*,
    total vat*, total disc*, total saving*`,
  unitPrice: '*unit*, *each*',
  /** Another language's headers and values that mean something else in this one. */
  falseFriends: 'service, area, direction, stand, tiers, reception, o',
  /** The same for roles alone. */
  notRoles: '',
};

/** Other ways to write a part of any word above, such as `nr` for `nummer` in German. */
export const spellings: Record<string, string> = {};
