/** Where the tab's session storage keeps the invoices that are ticked in Open invoices. */
export const TICKS_KEY = 'ticked-invoices';

export const hasTicks = () => sessionStorage.getItem(TICKS_KEY) !== null;
