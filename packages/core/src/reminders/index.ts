export * from './agenda';
export { ESCALATE_AFTER_WORKING_DAYS } from './escalation';
export * from './mail-choice';
export type { OpenWork } from './open-work';
export { holderName } from './wording';
export { isReminderTime } from './working-days';
