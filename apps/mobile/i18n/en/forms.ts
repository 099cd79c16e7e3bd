export const forms = {
  form: {
    changedMeanwhile: 'Changed since you opened this.',
    conflictText: 'Nothing was saved. Check it, then send again.',
    earlierChanges_one: 'and {{count}} earlier change',
    earlierChanges_other: 'and {{count}} earlier changes',
    someoneElse: 'Someone else',
    changedFrom: '{{name}} changed this from “{{value}}”.',
    filledIn: '{{name}} filled this in.',
    changedTo: '{{name}} changed this to “{{value}}”. What you typed is kept.',
    emptied: '{{name}} emptied this. What you typed is kept.',
    savedEarlier: 'Already saved. Your earlier try did arrive, so your later changes were not saved.',
    showSaved: 'Show what was saved',
    maybeSaved: 'No answer came, so it may have been saved. Check before you enter it again.',
    safeToRetry: 'This may have been saved. Retry saves nothing twice.',
    crashed: 'What you entered is kept. Press Retry, and open the form again if it has closed.',
  },
} as const;
