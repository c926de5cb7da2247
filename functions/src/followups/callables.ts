export { previewFollowups } from './preview-followups';
export { saveFollowupSteps } from './save-schedule';
export { saveFollowupSettings } from './save-settings';
export { deleteTemplate, saveTemplate } from './templates';
