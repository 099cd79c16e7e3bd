export const secretDialog = {
  copyFailed: 'The browser did not allow copying. Select the text and copy it yourself',
  shownOnce: 'Copy it now. It is not shown again.',
  done: 'Done',
  copied: 'Copied',
  copy: 'Copy',
} as const;
