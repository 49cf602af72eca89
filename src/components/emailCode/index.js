export { CodeForm } from './CodeForm';
export { EmailForm } from './EmailForm';
