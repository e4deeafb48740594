const { projects, testTimeout } = require('../jest.config');

// Each platform runs against its own store.
module.exports = {
  projects: projects.map((project) => ({
    ...project,
    rootDir: `${__dirname}/..`,
    roots: ['<rootDir>/integration'],
  })),
  testTimeout,
};
