export { deleteAccount, requestDeletionCode } from './delete-account';
export { requestEmailCode, verifyEmail } from './verify-email';
