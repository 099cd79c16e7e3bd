export * from '../purchase/milestones';
export * from './api-keys';
export * from './request-page';
export * from './webhooks';
