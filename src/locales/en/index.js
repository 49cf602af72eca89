export { default as changes } from './changes.json';
export { default as common } from './common.json';
export { default as errors } from './errors.json';
export { default as findings } from './findings.json';
export { default as people } from './people.json';
export { default as poaChanges } from './poaChanges.json';
export { default as poaFindings } from './poaFindings.json';
export { default as validation } from './validation.json';
