import { Command } from 'commander';

export const enableCodes = new Command('enable-codes');
