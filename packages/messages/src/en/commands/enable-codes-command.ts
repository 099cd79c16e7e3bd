export const enableCodesCommand = {
  description: 'let people sign in with codes again, for when company sign-in is out of order',
  noCompany: 'There is no company here. Run this with the server’s DATA_DIR and DATABASE_URL.',
  done: 'Sign-in codes are on again. No restart is needed.',
  alreadyOn: 'Sign-in codes are already on.',
} as const;
