import { deleteIncompleteDatasets } from '../database/datasetRepository';
import { openDatabase } from '../database/openDatabase';
import { createBackupService } from './backup/createBackupService';
import { createChartService } from './charts/createChartService';
import { createChangeTracker } from './createChangeTracker';
import { createDatasetService } from './createDatasetService';
import { createSampleService } from './createSampleService';
import { createViewService } from './createViewService';
import { createDataService } from './data/createDataService';
import { createExportService } from './export/createExportService';
import { createImportService } from './import/createImportService';
import { createLotteryService } from './lottery/createLotteryService';
import { createPriceService } from './prices/createPriceService';
import { createUpdateService } from './update/createUpdateService';

/** Opens the database, removes what an interrupted run left behind, and returns the services. */
export async function openServices(adapters) {
  const database = await openDatabase(await adapters.openConnection());
  const changes = createChangeTracker();
  const services = { changes, close: database.close };
  // A service reaches the others through `context.services`, once all of them exist.
  const context = { adapters, database, changes, services };

  Object.assign(services, {
    datasets: createDatasetService(context),
    views: createViewService(context),
    imports: createImportService(context),
    updates: createUpdateService(context),
    samples: createSampleService(context),
    data: createDataService(context),
    charts: createChartService(context),
    exports: createExportService(context),
    backups: createBackupService(context),
    prices: createPriceService(context),
    lottery: createLotteryService(context),
  });

  await deleteIncompleteDatasets(database);
  services.imports.deletePickedFiles();
  await services.exports.recoverInterruptedJobs();
  await services.backups.deletePartialFiles();
  return services;
}
