import { analyzeDraws } from '../../analysis/lottery/analyzeDraws';
import { simulateDraws } from '../../analysis/lottery/draws';
import { getGameName, isSameGame } from '../../analysis/lottery/game';
import { FULL_RANGE } from '../../analysis/lottery/ranges';
import { buildDrawTable } from '../../analysis/lottery/resultTables';
import { deleteLotteryConfig, insertLotteryConfig } from '../../database/lotteryConfigRepository';
import {
  findSimulationRun,
  insertSimulationRun,
  listSimulationRuns,
  setResultDataset,
} from '../../database/simulationRunRepository';
import { AppError } from '../../utils/AppError';
import { scaleProgress } from '../../utils/scaleProgress';

// A simulation is `{ game, drawCount, seed }`. A run stores only that, since it determines the draws.

const SEED_LENGTH = 8;

const getRunName = ({ game, seed }) => `${getGameName(game)} simulation ${seed}`;

export function createSimulationService({ database, adapters, changes, services }) {
  /** Stores `run` with its config, replacing an earlier version of it. */
  async function saveRun(run) {
    await database.runTransaction(async (transaction) => {
      await deleteLotteryConfig(transaction, run.lotteryConfigId);
      await insertLotteryConfig(transaction, { id: run.lotteryConfigId, config: run.game });
      await insertSimulationRun(transaction, run);
    });
    changes.reportChange('lottery');
  }

  /** Puts the simulation at the top of the history, where a repeat is listed once. Returns the run's id. */
  async function recordRun({ game, drawCount, seed }) {
    const earlierRun = (await listSimulationRuns(database)).find(
      (run) => run.seed === seed && run.drawCount === drawCount && isSameGame(run.game, game),
    );
    const run = earlierRun ?? {
      id: adapters.createId(),
      lotteryConfigId: adapters.createId(),
      game,
      drawCount,
      seed,
      resultDatasetId: null,
    };
    await saveRun({ ...run, createdAt: new Date().toISOString() });
    return run.id;
  }

  async function getRun(runId) {
    const run = await findSimulationRun(database, runId);
    if (!run) throw new AppError('SIMULATION_RUN_NOT_FOUND', `no simulation run has id ${runId}`);
    return run;
  }

  async function deleteRun(run) {
    await deleteLotteryConfig(database, run.lotteryConfigId);
    changes.reportChange('lottery');
  }

  /** Makes the draws of a run. Returns `{ name, seed, results }`. */
  async function simulateRun(runId, options) {
    const run = await getRun(runId);
    const draws = await simulateDraws(run, scaleProgress(options, 0, 0.7));
    const results = await analyzeDraws(run.game, draws, scaleProgress(options, 0.7, 1));
    return { name: getRunName(run), seed: run.seed, results };
  }

  /** Saves the draws of `results` as a dataset that Analysis reads with the run's own pools. */
  async function saveRunAsDataset(run, results, options) {
    const { game } = run;
    const table = await buildDrawTable(getRunName(run), results, options);
    const datasetId = await services.datasets.createDataset({ ...table, sourceType: 'simulated' }, options);
    const { columns } = await services.datasets.getDataset(datasetId);
    const ballColumnIds = columns.slice(1).map(({ id }) => id);
    await setResultDataset(database, run.id, datasetId);
    await services.lottery.saveConfig(datasetId, {
      ...game,
      numberColumnIds: ballColumnIds.slice(0, game.mainPick),
      bonusColumnIds: ballColumnIds.slice(game.mainPick),
      dateColumnId: null,
      isNewestFirst: false,
      range: FULL_RANGE,
      currentPoolsRange: null,
    });
    return datasetId;
  }

  return {
    createSeed: () => adapters.createId().slice(0, SEED_LENGTH),
    listRuns: () => listSimulationRuns(database),
    getRun,
    recordRun,
    saveRun,
    deleteRun,
    simulateRun,
    saveRunAsDataset,
  };
}
