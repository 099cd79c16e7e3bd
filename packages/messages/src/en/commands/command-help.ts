export const commandHelp = {
  description: 'Purchase approval that a company runs on its own server. Settings come from the environment or .env.',
  examples: 'Examples:',
} as const;
