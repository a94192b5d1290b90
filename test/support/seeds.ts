export * from '../../dev/seed/seed-conversation';
export * from '../../dev/seed/seed-plan';
export * from '../../dev/seed/seed-records';
export * from '../../dev/seed/seed-user';
