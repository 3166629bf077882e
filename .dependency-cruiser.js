/** Each directory of src/ may import only from the rows below its own. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['context'],
  ['store'],
  ['services'],
  ['theme', 'i18n'],
  ['utils'],
  ['domain'],
  ['assets'],
];

const TEST_FILE_PATTERN = '\\.test\\.tsx?$';
const NAVIGATION_TYPES_PATTERN = '^src/navigation/types\\.ts$';

function createPathPattern(directories) {
  return `^src/(${directories.join('|')})/`;
}

const layerRules = LAYERS.slice(1).map((directories, index) => ({
  name: `layer-${directories.join('-')}`,
  severity: 'error',
  from: {path: createPathPattern(directories)},
  to: {
    path: createPathPattern(LAYERS.slice(0, index + 1).flat()),
    ...(directories.includes('screens') && {pathNot: NAVIGATION_TYPES_PATTERN}),
  },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'navigation-types-as-types-only',
      severity: 'error',
      from: {path: '^src/screens/'},
      to: {path: NAVIGATION_TYPES_PATTERN, dependencyTypesNot: ['type-only']},
    },
    {name: 'no-circular', severity: 'error', from: {}, to: {circular: true}},
    {
      name: 'no-tooling-in-release',
      severity: 'error',
      from: {path: '^(index\\.js|App\\.tsx|src/)'},
      to: {path: '^(dev|test|content|bench|scripts)/'},
    },
    {
      name: 'no-dev-dependency-in-release',
      severity: 'error',
      from: {path: '^(index\\.js|App\\.tsx|src/)'},
      to: {dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only']},
    },
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: TEST_FILE_PATTERN},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
