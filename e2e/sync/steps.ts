import fc from 'fast-check';
import { HOUR_MS } from '../../src/domain/time';
import { refreshClock } from '../../src/services/clock';
import { pullChanges } from '../../src/services/sync/pullChanges';
import { pushOutbox } from '../../src/services/sync/pushOutbox';
import { EDITS, selectEditTargets } from './edits';

const PHONE_COUNT = 3;
const STEP_COUNT = 60;

const EVENTS = {
  syncChanges: phone => phone.syncChanges(),
  pushOnly: phone => phone.runOperation(pushOutbox),
  pullOnly: phone => phone.runOperation(pullChanges),
  losePushResponse: phone => phone.loseResponse(pushOutbox),
  losePullResponse: phone => phone.loseResponse(pullChanges),
  delayPushResponse: phone => phone.delayResponse(pushOutbox),
  delayPullResponse: phone => phone.delayResponse(pullChanges),
  deliverResponses: phone => phone.deliverResponses(),
  restartApp: phone => phone.launchApp(),
  toggleNetwork(phone) {
    phone.isOffline = !phone.isOffline;
  },
};

/** Any other action has the weight 1. */
const ACTION_WEIGHTS = { completeItem: 6, undoCompletion: 4, syncChanges: 3 };

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys({ ...EDITS, ...EVENTS }).map(name => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    })),
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  personIndex: fc.nat(2),
  itemIndex: fc.nat(3),
  hour: fc.integer({ min: 10, max: 23 }),
});

const scenarioArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(-HOUR_MS, 0, HOUR_MS), {
    minLength: PHONE_COUNT,
    maxLength: PHONE_COUNT,
  }),
  steps: fc.array(stepArbitrary, {
    minLength: STEP_COUNT,
    maxLength: STEP_COUNT,
  }),
});

export function generateScenario(seed) {
  return fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true })[0];
}

export async function runStep(step, { phones, people, completionModel }) {
  const phone = phones[step.phoneIndex];
  if (step.action in EVENTS) {
    await EVENTS[step.action](phone);
    return;
  }
  phone.dispatch(refreshClock());
  const targets = selectEditTargets(phone.getState(), people, step);
  const thunk = EDITS[step.action](targets);
  if (thunk) {
    phone.dispatch(thunk);
    completionModel.recordEdit(phone.getState(), targets.completion);
  }
}
