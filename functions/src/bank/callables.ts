export { saveBankDetail } from './save-bank-detail';
