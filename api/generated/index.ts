export * from './account/account';
export * from './auth/auth';
export * from './uploads/uploads';
