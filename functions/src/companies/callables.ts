export { registerCompany } from './register-company';
