export { requestCode } from './request-code';
export { verifyCode } from './verify-code';
