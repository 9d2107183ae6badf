// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial.sql';
import m0001 from './0001_add_chat_and_diagnoses.sql';
import m0002 from './0002_recipes_and_inventory.sql';
import m0003 from './0003_photos.sql';
import m0004 from './0004_add_diagnosis_photo.sql';
import m0005 from './0005_drop_diagnosis_entry_link.sql';
import m0006 from './0006_custom_tasks_and_harvest.sql';
import m0007 from './0007_advice_dismissals.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006,
m0007
    }
  }
  