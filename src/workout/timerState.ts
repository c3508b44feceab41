import { assign, emit, enqueueActions } from 'xstate';

import { present, wholeContext, workoutSetup } from './machineSetup';

/** From the open timer to a log, or none. A failed write always leads back to the timer. */
export const timerState = workoutSetup.createStateConfig({
  id: 'timer',
  initial: 'deciding',
  states: {
    deciding: {
      id: 'deciding',
      always: [
        { guard: 'isCapped', target: 'capped' },
        { guard: 'isPaused', target: 'open.paused' },
        { target: 'open.timing' },
      ],
    },
    open: {
      initial: 'timing',
      on: {
        RESTART: { target: 'deciding', actions: ['restartClock', 'storeClock'] },
        // Done stops the clock first, so that a prompt or a retry adds no time.
        DONE: {
          target: 'stopped',
          actions: [
            assign({ wasRunning: ({ context }) => present(context.timer).pausedAt === null }),
            'stopClock',
          ],
        },
        SKIP: { target: 'skipping', actions: assign({ hideOnSkip: ({ event }) => !!event.hide }) },
      },
      states: {
        timing: {
          after: { nextSecond: { target: '#deciding', actions: 'tick' } },
          on: {
            TICK: { target: '#deciding', actions: 'tick' },
            PAUSE: { target: '#deciding', actions: ['stopClock', 'storeClock'] },
          },
        },
        paused: { on: { RESUME: { target: 'timing', actions: ['resumeClock', 'storeClock'] } } },
      },
    },
    stopped: {
      always: [
        { guard: 'isCapped', target: 'capped' },
        { guard: 'isShort', target: 'confirmingShort', actions: 'storeClock' },
        { target: 'saving' },
      ],
    },
    confirmingShort: {
      tags: 'askingIfShort',
      on: {
        SAVE: 'saving',
        CANCEL: [
          {
            guard: ({ context }) => context.wasRunning,
            target: 'deciding',
            actions: ['resumeClock', 'storeClock'],
          },
          { target: 'deciding' },
        ],
      },
    },
    capped: {
      tags: 'askingIfStillGoing',
      on: {
        SAVE: { target: 'saving', actions: 'stopClock' },
        SKIP: { target: 'skipping', actions: assign({ hideOnSkip: false }) },
      },
    },
    saving: {
      invoke: {
        src: 'finishTimer',
        input: wholeContext,
        onDone: {
          target: '#idle',
          actions: [
            assign({ roundComplete: ({ event }) => event.output.roundComplete }),
            emit({ type: 'logged' }),
          ],
        },
        // The smaller write may still work, and then a kill adds no time either.
        onError: { target: 'deciding', actions: ['reportFailure', 'storeClock'] },
      },
    },
    skipping: {
      invoke: {
        src: 'skipTimer',
        input: wholeContext,
        onDone: {
          target: '#idle',
          actions: enqueueActions(({ context, event, enqueue }) => {
            enqueue.assign({ roundComplete: event.output.roundComplete });
            if (context.hideOnSkip) enqueue.emit({ type: 'hidden', timer: present(context.timer) });
          }),
        },
        onError: { target: 'deciding', actions: 'reportFailure' },
      },
    },
  },
});
