export type TemplateParams = {
  TemplateList: undefined;
  TemplateForm: { templateId: string; isCopy?: boolean } | undefined;
};
