export * from './account/account.ts';
export * from './auth/auth.ts';
export * from './cities/cities.ts';
export * from './community/community.ts';
export * from './health/health.ts';
export * from './reports/reports.ts';
export * from './tickets/tickets.ts';
export * from './uploads/uploads.ts';
