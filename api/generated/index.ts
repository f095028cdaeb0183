export * from './account/account';
export * from './auth/auth';
export * from './cities/cities';
export * from './health/health';
export * from './uploads/uploads';
