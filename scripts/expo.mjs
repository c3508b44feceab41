// Expo's command line, offline and without telemetry on every system.
import { run } from './lib/command.mjs';

run(`expo ${process.argv.slice(2).join(' ')}`);
