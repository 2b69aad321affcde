nodeLinker: hoisted
verifyDepsBeforeRun: install
savePrefix: ''
autoInstallPeers: false
onlyBuiltDependencies:
  - esbuild
# The call screen's module is patched to use react-native-webrtc; docs/phone-apps.md lists the changes.
patchedDependencies:
  expo-callkit-telecom@0.4.0: patches/expo-callkit-telecom@0.4.0.patch
peerDependencyRules:
  ignoreMissing:
    - '@livekit/react-native-webrtc'
