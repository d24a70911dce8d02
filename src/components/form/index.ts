export { DraftNotice } from './draft-notice';
export { FormChoices, FormScale, FormText } from './form-fields';
export { loadForms } from './load-forms';
export { type DraftForm, useDraftForm } from './use-draft-form';
