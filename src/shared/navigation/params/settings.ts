export type SettingsParams = {
  Settings: undefined;
  CompanySettings: undefined;
};
