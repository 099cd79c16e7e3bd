export * from './notification-mail';
