export { createTemplateDatabase as default } from './testDatabase';
