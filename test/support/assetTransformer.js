const { basename } = require('node:path');

// The preset turns every asset into the number 1, which would make all sounds look alike.
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(basename(path))};` }),
};
