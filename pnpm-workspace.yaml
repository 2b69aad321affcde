nodeLinker: hoisted
verifyDepsBeforeRun: install
savePrefix: ''
autoInstallPeers: false
onlyBuiltDependencies:
  - esbuild
