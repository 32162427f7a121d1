import setUpTemplateDatabase from '@eloba/server/test/template-database';
import { exportApp } from './app-export';
import { writeContactSheets } from './contact-sheets';

export default async function setUpRun() {
  const startTime = Date.now();
  exportApp();
  const dropTemplateDatabase = await setUpTemplateDatabase();
  return async () => {
    await dropTemplateDatabase();
    await writeContactSheets(startTime);
  };
}
