export type TemplateParams = {
  TemplateList: undefined;
};
