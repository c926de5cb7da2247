export { deleteCompany } from './delete-company';
export { registerCompany } from './register-company';
