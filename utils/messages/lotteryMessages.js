export const lotteryMessages = {
  SIMULATION_RUN_NOT_FOUND: () => 'This run has been deleted.',
};
