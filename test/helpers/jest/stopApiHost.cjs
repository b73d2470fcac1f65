module.exports = async function stopApiHost() {
  if (globalThis.apiHost.connected) globalThis.apiHost.disconnect();
  await globalThis.apiHostExit;
};
