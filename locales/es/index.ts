import advice from './advice.json';
import ai from './ai.json';
import auth from './auth.json';
import backup from './backup.json';
import billing from './billing.json';
import calculators from './calculators.json';
import catalog from './catalog.json';
import common from './common.json';
import customTasks from './customTasks.json';
import errors from './errors.json';
import growEditor from './growEditor.json';
import grows from './grows.json';
import harvest from './harvest.json';
import inventory from './inventory.json';
import journal from './journal.json';
import photos from './photos.json';
import plan from './plan.json';
import recipes from './recipes.json';
import reminders from './reminders.json';
import room from './room.json';
import settings from './settings.json';
import tasks from './tasks.json';
import today from './today.json';
import tools from './tools.json';
import weather from './weather.json';

export const es = {
  advice,
  ai,
  auth,
  backup,
  billing,
  calculators,
  catalog,
  common,
  customTasks,
  errors,
  growEditor,
  grows,
  harvest,
  inventory,
  journal,
  photos,
  plan,
  recipes,
  reminders,
  room,
  settings,
  tasks,
  today,
  tools,
  weather,
};
