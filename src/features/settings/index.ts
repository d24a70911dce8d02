export { AreasSetting } from './components/areas-setting';
export { DifficultySetting } from './components/difficulty-setting';
export { ReminderField } from './components/reminder-field';
export { DISCLAIMER } from './disclaimer';
export { PrivacyScreen } from './screens/privacy-screen';
export { SettingsScreen } from './screens/settings-screen';
