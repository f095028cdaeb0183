export * from './account/account.ts';
export * from './auth/auth.ts';
export * from './cities/cities.ts';
export * from './health/health.ts';
export * from './uploads/uploads.ts';
