import { assign, emit } from 'xstate';

import { present, wholeContext, workoutSetup } from './machineSetup';

const giveUp = { target: '#idle', actions: 'reportFailure' } as const;

/** From the tap to the open timer. The result is only in memory, so a kill leaves no trace. */
export const spinState = workoutSetup.createStateConfig({
  initial: 'picking',
  states: {
    picking: {
      invoke: {
        src: 'beginSpin',
        input: wholeContext,
        onDone: [
          { guard: ({ event }) => event.output === null, target: '#idle' },
          {
            target: 'spinning',
            actions: assign(({ event }) => {
              const { slot, rotation } = present(event.output);
              return { result: slot, rotation };
            }),
          },
        ],
        onError: giveUp,
      },
    },
    spinning: {
      entry: emit(({ context: { isAnimated } }) => ({ type: 'spinStarted', isAnimated })),
      // A delay ends the spin, since an animation's callback can be lost.
      after: { spin: 'waiting' },
    },
    waiting: { always: { guard: ({ context }) => context.isWheelShown, target: 'landed' } },
    landed: {
      tags: 'lit',
      entry: emit(({ context }) => ({ type: 'landed', slot: present(context.result) })),
      always: { guard: ({ context }) => !context.isWheelShown, target: 'waiting' },
      after: { lit: 'opening' },
    },
    opening: {
      tags: 'lit',
      invoke: {
        src: 'startTimer',
        input: wholeContext,
        onDone: [
          { guard: ({ event }) => event.output === null, target: '#idle' },
          {
            target: '#timer',
            actions: assign(({ event }) => ({ timer: event.output, elapsedMs: 0 })),
          },
        ],
        onError: giveUp,
      },
    },
  },
});
