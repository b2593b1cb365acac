import { accounting } from './accounting';
import { audit } from './audit';
import { auth } from './auth';
import { commissioning } from './commissioning';
import { common } from './common';
import { customers } from './customers';
import { dashboard } from './dashboard';
import { enums } from './enums';
import { errors } from './errors';
import { fields } from './fields';
import { hr } from './hr';
import { imports } from './imports';
import { inventory } from './inventory';
import { notifications } from './notifications';
import { photos } from './photos';
import { projects } from './projects';
import { quotes } from './quotes';
import { reports } from './reports';
import { schedule } from './schedule';
import { search } from './search';
import { settings } from './settings';
import { sync } from './sync';
import { tasks } from './tasks';
import { templates } from './templates';
import { tickets } from './tickets';
import { users } from './users';
import { validation } from './validation';

export const en = {
  accounting,
  audit,
  auth,
  commissioning,
  common,
  customers,
  dashboard,
  enums,
  errors,
  fields,
  hr,
  imports,
  inventory,
  notifications,
  photos,
  projects,
  quotes,
  reports,
  schedule,
  search,
  settings,
  sync,
  tasks,
  templates,
  tickets,
  users,
  validation,
};
