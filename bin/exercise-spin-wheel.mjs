#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import sirv from 'sirv';

const { port } = parseArgs({ options: { port: { type: 'string', default: '7746' } } }).values;
const site = fileURLToPath(new URL('../dist', import.meta.url));

createServer(sirv(site, { dev: true }))
  .on('error', (error) => {
    // A browser keeps data for one address, so moving to another port would hide the history.
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, then try again.`
        : error.message,
    );
    process.exitCode = 1;
  })
  .listen(Number(port), '127.0.0.1', () => {
    console.log(`Exercise Spin Wheel is at http://127.0.0.1:${port}/`);
  });
