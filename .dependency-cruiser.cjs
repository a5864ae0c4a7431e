const TEST_FILE_PATTERN = '\\.test\\.tsx?$';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImport('no-cycle', {}, { circular: true }),
    forbidImport('no-unresolved-import', {}, { couldNotResolve: true }),
    forbidImport(
      'domain-imports-only-zod',
      { path: '^domain/src/', pathNot: TEST_FILE_PATTERN },
      { pathNot: '^(domain/src|node_modules/zod)/' },
    ),
    forbidImport('server-does-not-import-client', { path: '^server/' }, { path: '^client/' }),
    forbidImport('client-does-not-import-server', { path: '^client/src/' }, { path: '^server/' }),
    forbidImport(
      'src-does-not-import-dev-or-test',
      { path: '^(domain|server|client)/src/', pathNot: TEST_FILE_PATTERN },
      { path: ['^(domain|server|client)/(dev|test)/', '^(e2e|bench)/', TEST_FILE_PATTERN] },
    ),
    forbidImport('dev-does-not-import-test', { path: '^server/dev/' }, { path: '^(server/test|e2e|bench)/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server|client|e2e)/(dist|dist-native|\\.expo|test-results)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
