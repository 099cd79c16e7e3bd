export * from './daily-digest';
export { ESCALATE_AFTER_WORKING_DAYS } from './escalation';
export * from './manual-reminder';
export type { OpenWork, ReminderLine } from './open-work';
export { relativeDay } from './reminder-labels';
export * from './unconfirmed-files';
export { isReminderTime } from './working-days';
